import type { SourceSpan } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { startsWithOrdinaryWord } from '../../phrases/dictionaries';
import type { Phrase } from '../../phrases/findPhrases';
import { combineWeights, getContextWeights, WEIGHT } from '../../ranking/contextRules';
import type { Candidate } from '../../ranking/rankCandidates';
import { getLineAt } from '../../segmentation/lines';
import { HAN_CHARACTER, isFollowedBy, isPrecededBy, regex } from '../../text/patterns';
import { areOverlapping, sliceSpan } from '../../text/spans';
import { isJobTitle, JOB_NOUN } from '../position/jobTitles';
import { CHINESE_AGENCY_WORDS } from './chineseCompanyTerms';
import { getCompanySpan } from './companySpans';
import { getDomainWeight } from './domains';
import { EMPLOYER_RULES } from './employerRules';
import { AGENCY_WORDS } from './englishCompanyTerms';
import { getNameForm, isOrganizationForm, type NameForm } from './nameForms';
import type { PersonIndex } from './personNames';
import { NOT_A_PERSON_RULES, NAME_CONTEXT_RULES, SUBJECT_RULES } from './nameContextRules';
import { isProperName, isTitleQualifier, POSSIBLE_CHINESE_BRAND } from './properNames';
import { HIRING_STEP_NOUN } from './ruleFragments';
import { SENDER_RULES } from './senderRules';

/** What the whole text contributes to the score of each phrase. */
interface CompanyEvidence {
  invitation: Invitation;
  text: string;
  standaloneNames: string[];
  enclosedTitleSpans: SourceSpan[];
  domainLabels: string[];
  personIndex: PersonIndex;
  /** The recency of the oldest message that an agency wrote, if any. */
  agencyRecency?: number;
}

export interface CompanyCandidate extends Candidate {
  /** The score when being a proper name counts as evidence by itself. */
  fallbackScore: number;
}

/** `stated` applies when the context alone says that the name is a company. */
const WEIGHTS_BY_FORM: Record<NameForm, { unstated: number; stated: number }> = {
  legal: { unstated: WEIGHT.good, stated: WEIGHT.good },
  trade: { unstated: WEIGHT.medium, stated: WEIGHT.medium },
  brand: { unstated: WEIGHT.slight, stated: WEIGHT.slight },
  unknown: { unstated: WEIGHT.none, stated: WEIGHT.none },
  vendor: { unstated: WEIGHT.none, stated: WEIGHT.none },
  person: { unstated: WEIGHT.unlikely, stated: WEIGHT.secondary },
  givenName: { unstated: WEIGHT.unlikely, stated: WEIGHT.none },
  ordinary: { unstated: WEIGHT.improbable, stated: WEIGHT.doubtful },
  title: { unstated: WEIGHT.improbable, stated: WEIGHT.doubtful },
  location: { unstated: WEIGHT.improbable, stated: WEIGHT.unlikely },
  prose: { unstated: WEIGHT.improbable, stated: WEIGHT.unlikely },
  generic: { unstated: WEIGHT.excluded, stated: WEIGHT.excluded },
};

/** `Department of Chemistry`, `材料学院`: the employer only when the text names no larger body */
const ORGANIZATION_UNIT = regex`
  ^(?:department|faculty|school|division) of |^.{2}(?:学院|委员会|办事处|分公司|工作室|分行|支行)$`;

const AGENCY_NAME = regex`${AGENCY_WORDS}|${CHINESE_AGENCY_WORDS}`;

/** `Forge Recruitment` is more often an agency than a department of Forge. */
const AGENCY_SUFFIX = / recruitment(?: ltd| limited| group)?$/i;

/** Agencies also hire for themselves: `your interview with ‹Acme Staffing›` */
const INTERVIEW_WITH = regex`${HIRING_STEP_NOUN} (?:with|at) `;

const JOB_NOUN_AFTER = regex`"? ?(?:${JOB_NOUN}|岗位|职位|一职)`;
const SENTENCE_START = regex`^|[.!?:] `;

function getContextEvidence(evidence: CompanyEvidence, span: SourceSpan, form: NameForm) {
  const { invitation, text, agencyRecency } = evidence;
  const employerWeights = getContextWeights(text, span, EMPLOYER_RULES);
  const nameContextWeights = getContextWeights(text, span, NAME_CONTEXT_RULES);
  if (form === 'vendor') {
    // A vendor signs, titles and hosts other companies' invitations, so only a sentence counts.
    return nameContextWeights.some(weight => weight > 0)
      ? [...employerWeights, ...nameContextWeights]
      : [];
  }
  const { kind, message } = getLineAt(invitation.lines, span.startIndex);
  // An agency forwards its client's e-mail, which the client signs.
  const isFromAgency = agencyRecency !== undefined && message.recency >= Math.min(0, agencyRecency);
  const senderWeights = getContextWeights(text, span, SENDER_RULES);
  const isSender =
    kind === 'signature' || combineWeights(senderWeights) > combineWeights(employerWeights);
  return [
    ...employerWeights,
    ...nameContextWeights,
    ...senderWeights,
    ...(kind === 'subject' ? [WEIGHT.weak, ...getContextWeights(text, span, SUBJECT_RULES)] : []),
    kind === 'signature' && WEIGHT.slight,
    kind === 'footer' && WEIGHT.doubtful,
    isSender && (isFromAgency ? WEIGHT.improbable : WEIGHT.secondary),
  ];
}

function isStatedAsCompany(
  text: string,
  span: SourceSpan,
  form: NameForm,
  weights: (number | false)[],
) {
  const name = sliceSpan(text, span);
  const bestWeight = Math.max(...weights.map(Number));
  if (form === 'person' || form === 'givenName') {
    return (
      bestWeight >= WEIGHT.good || getContextWeights(text, span, NOT_A_PERSON_RULES).length > 0
    );
  }
  // An unlisted Chinese brand looks like any other words, so its context has to be enough.
  const isPossibleBrand =
    (form === 'unknown' && HAN_CHARACTER.test(name)) ||
    (form === 'ordinary' && POSSIBLE_CHINESE_BRAND.test(name));
  return bestWeight >= (isPossibleBrand ? WEIGHT.medium : WEIGHT.good);
}

/** Capitals mark a name only in the middle of a Latin sentence. */
function getSpellingWeight(
  text: string,
  phrase: Phrase,
  isStated: boolean,
  form: NameForm,
): number {
  const isNameLike = isStated || isOrganizationForm(form) || !startsWithOrdinaryWord(phrase.text);
  if (phrase.isLowercase) {
    return isNameLike ? WEIGHT.doubtful : WEIGHT.unlikely;
  }
  const isUnmarked = HAN_CHARACTER.test(phrase.text)
    ? form === 'unknown' && !isStated
    : !isNameLike &&
      !phrase.text.includes(' ') &&
      isPrecededBy(text, phrase.span.startIndex, SENTENCE_START);
  return isUnmarked ? WEIGHT.doubtful : WEIGHT.none;
}

/** Evidence that the phrase is a person, a venue or a part of the job title. */
function getOtherRoleWeights(evidence: CompanyEvidence, span: SourceSpan, form: NameForm) {
  const { invitation, text, personIndex } = evidence;
  const name = sliceSpan(text, span);
  const isInAddress = invitation.addressSpans.some(addressSpan =>
    areOverlapping(addressSpan, span),
  );
  if (isOrganizationForm(form)) {
    return [isInAddress && !name.endsWith('公司') && WEIGHT.doubtful];
  }
  const isInTitle = evidence.enclosedTitleSpans.some(titleSpan => areOverlapping(titleSpan, span));
  return [
    isInTitle && startsWithOrdinaryWord(name) && WEIGHT.unlikely,
    ...personIndex.getWeights(name),
    isTitleQualifier(text, span) && WEIGHT.doubtful,
    isInAddress && WEIGHT.improbable,
    isFollowedBy(text, span.endIndex, JOB_NOUN_AFTER) && WEIGHT.unlikely,
  ];
}

export function scoreCompanyPhrase(evidence: CompanyEvidence, phrase: Phrase): CompanyCandidate {
  const { invitation, text } = evidence;
  const span = getCompanySpan(text, phrase, evidence.standaloneNames);
  const name = sliceSpan(text, span);
  const form = getNameForm(name);
  const contextWeights = getContextEvidence(evidence, span, form);
  const contextScore = combineWeights(contextWeights.filter(weight => Number(weight) > 0));
  const domainWeight =
    form === 'vendor' ? WEIGHT.none : getDomainWeight(name, evidence.domainLabels);
  const isStated = isStatedAsCompany(text, span, form, [...contextWeights, domainWeight]);
  const isPartOfPhrase = name.length < phrase.text.length;
  const isAgency = AGENCY_NAME.test(name) && !isPrecededBy(text, span.startIndex, INTERVIEW_WITH);
  // 会议信息 ends like a company, but it starts with a dictionary word.
  const isOrdinaryCompound =
    form === 'trade' && !name.includes(' ') && startsWithOrdinaryWord(name);

  const weights = [
    ...contextWeights,
    domainWeight,
    WEIGHTS_BY_FORM[form][isStated ? 'stated' : 'unstated'],
    getSpellingWeight(text, phrase, isStated, form),
    contextScore === 0 && WEIGHT.doubtful,
    contextScore === 0 && isOrdinaryCompound && WEIGHT.doubtful,
    contextScore < WEIGHT.weak && phrase.isLowercase && WEIGHT.improbable,
    isPartOfPhrase && isJobTitle(phrase.text) && WEIGHT.doubtful,
    isPartOfPhrase && AGENCY_SUFFIX.test(phrase.text) && WEIGHT.improbable,
    ORGANIZATION_UNIT.test(name) && WEIGHT.doubtful,
    isAgency && WEIGHT.improbable,
    ...getOtherRoleWeights(evidence, span, form),
  ];
  const isName =
    isProperName(text, span, form, contextScore) &&
    evidence.personIndex.getWeights(name).length === 0;
  return {
    ...createTextCandidate(invitation, span, weights),
    fallbackScore: combineWeights([...weights, isName && WEIGHT.medium]),
  };
}
