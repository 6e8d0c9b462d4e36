import { MAX_POSITION_LENGTH, type SourceSpan } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { areSameName } from '../../phrases/areSameName';
import { endsWithNoun } from '../../phrases/dictionaries';
import type { Phrase, PhraseIndex } from '../../phrases/findPhrases';
import { getContextWeights, WEIGHT } from '../../ranking/contextRules';
import { rankCandidates, type Candidate } from '../../ranking/rankCandidates';
import { getLineAt } from '../../segmentation/lines';
import { INTERVIEW_TERMS } from '../../segmentation/segmentTerms';
import { createLabeledValuePattern, findLabeledValues } from '../../text/labels';
import { POSITION_LABELS } from '../../text/labelTerms';
import { HAN, HAN_CHARACTER, isPrecededBy, regex } from '../../text/patterns';
import { areOverlapping, ROUND_MASK, sliceSpan, truncateSpan } from '../../text/spans';
import { hasOrganizationForm, isGenericName, isLegalName } from '../company/companyNames';
import { CHINESE_TITLE_PREFIXES } from './chineseTitleTerms';
import { RECRUITING_TITLE_WORDS } from './englishTitleTerms';
import { hasInnerTitleHead, isJobTitle } from './jobTitles';
import { STAFF_TITLE_RULES, TITLE_RULES, VACANCY_RULES } from './positionRules';
import { getTitleSpan } from './titleSpans';

const LABELED_POSITION = createLabeledValuePattern(POSITION_LABELS);

/** `R0000418827 ` before a title */
const LEADING_REQUISITION = /^[A-Z#-]{0,5}\d[\w-]{3,}[ :-]+|^["[]/;

/** A requisition number, a salary or a remark after a title: ` (J13407)`, ` 6-8K`, ` at Acme` */
const LABELED_POSITION_END = regex`
  [;。|<"\]\t\ue000-\ue00f]| ?\([^()]{0,20}\d{3}|[ ,-]{1,3}(?:[a-z#-]{0,5}\d{5}|(?:req|ref|job id)\b|[$£€₹]|[\d.]+k?-[\d.]+[k千万])
  |(?<=[${HAN})]) ?,| (?:at|with|·) |(?<=[a-z)]{4})\.(?: |$)`;

/** `Junior QS`, `技术美术` */
const TITLE_START = regex`^(?:junior|senior|[js]r\.?|trainee|chief|principal|apprentice) \w|^${CHINESE_TITLE_PREFIXES}[${HAN}]{2,6}$(?<!部门?|团队|组)`;

/** `‹View› job`: a title without a head word needs an article before it. */
const ENGLISH_SENTENCE_START = regex`(?:^|[.!?|] )(?=[a-z]+ )`;

/** As opposed to a sender's headline, `Recruiter | Acme` */
const INTERVIEW_SUBJECT = regex`${INTERVIEW_TERMS}|${ROUND_MASK}|:`;

/** `Originator`: the ending of an unlisted head word */
const AGENT_NOUN = /(?:[eo]r|ist|ant|man)$/;
const RECRUITING_TITLE = regex`${RECRUITING_TITLE_WORDS}`;

/** `王经理`, `李工`, `张老师`, `manager`: a way to refer to a person. */
const FORM_OF_ADDRESS = regex`
  ^(?:manager|director|supervisor|president|ceo)$
  |^[${HAN}]?(?:经理|主管|总监|主任|老师|医生|教授|律师|顾问|负责人|[院校园队部科]长)$|^[^电焊钳普技木瓦车铣护美社漆]工$`;

function findLabeledSpans(text: string): SourceSpan[] {
  return findLabeledValues(LABELED_POSITION, text).map(({ value, span }) => {
    const startIndex = span.startIndex + (LEADING_REQUISITION.exec(value)?.[0].length ?? 0);
    return truncateSpan(text, { ...span, startIndex }, LABELED_POSITION_END);
  });
}

function scorePhrase(
  invitation: Invitation,
  text: string,
  phrase: Phrase,
  companyName: string,
): Candidate[] {
  const span = getTitleSpan(text, phrase, companyName);
  const title = sliceSpan(text, span);
  // The context of "应聘‹青梧科技后端工程师›岗位" lies around the whole phrase.
  const contextSpan = { ...span, startIndex: Math.min(span.startIndex, phrase.span.startIndex) };
  const vacancyWeights = getContextWeights(text, contextSpan, VACANCY_RULES);
  const isVacancy = vacancyWeights.length > 0;

  if (title === companyName) {
    return [];
  }
  const isTitle = isJobTitle(phrase.text) || isJobTitle(title);
  const isTitleLike = (hasInnerTitleHead(title) || TITLE_START.test(title)) && !isLegalName(title);
  if (!isTitle && !isTitleLike) {
    const isPlausible =
      isVacancy &&
      (!HAN_CHARACTER.test(title) || vacancyWeights.includes(WEIGHT.good) || endsWithNoun(title)) &&
      !isPrecededBy(text, span.startIndex, ENGLISH_SENTENCE_START) &&
      !hasOrganizationForm(title) &&
      !isGenericName(title);
    const weights = [
      ...vacancyWeights,
      !AGENT_NOUN.test(title) && WEIGHT.doubtful,
      phrase.isLowercase && WEIGHT.doubtful,
    ];
    return isPlausible ? [createTextCandidate(invitation, span, weights)] : [];
  }

  const { kind, span: lineSpan } = getLineAt(invitation.lines, span.startIndex);
  const isInterviewSubject =
    kind === 'subject' && INTERVIEW_SUBJECT.test(sliceSpan(text, lineSpan));
  const staffWeights = [
    ...(isInterviewSubject ? [] : getContextWeights(text, contextSpan, STAFF_TITLE_RULES)),
    RECRUITING_TITLE.test(title) && !isInterviewSubject && WEIGHT.unlikely,
    FORM_OF_ADDRESS.test(title) && WEIGHT.improbable,
    kind !== 'subject' && kind !== 'body' && WEIGHT.improbable,
  ];
  const candidate = createTextCandidate(invitation, span, [
    phrase.isLowercase ? WEIGHT.slight : WEIGHT.weak,
    kind === 'subject' && WEIGHT.good,
    ...vacancyWeights,
    ...getContextWeights(text, contextSpan, TITLE_RULES),
    ...(isVacancy ? [] : staffWeights),
    !isTitle && WEIGHT.doubtful,
  ]);
  return [candidate];
}

export function extractPosition(
  invitation: Invitation,
  { text, phrases }: PhraseIndex,
  company: Candidate | undefined,
): Candidate | undefined {
  const companyName = company ? sliceSpan(text, company.span) : '';
  const labeledSpans = findLabeledSpans(invitation.maskedText);
  const candidates = [
    ...labeledSpans.map(span => createTextCandidate(invitation, span, [WEIGHT.certain])),
    ...phrases
      .filter(phrase => !labeledSpans.some(span => areOverlapping(span, phrase.span)))
      .flatMap(phrase => scorePhrase(invitation, text, phrase, companyName)),
  ];
  return rankCandidates(
    candidates.filter(({ value }) => value !== '' && value.length <= MAX_POSITION_LENGTH),
    areSameName,
  );
}
