import { parse as parseHostname } from 'tldts';
import { MAX_COMPANY_LENGTH, type SourceSpan } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { areSameName, getAcronym, normalizeName } from '../../phrases/areSameName';
import { startsWithOrdinaryWord } from '../../phrases/dictionaries';
import type { Phrase, PhraseIndex } from '../../phrases/findPhrases';
import { combineWeights, getContextWeights, WEIGHT } from '../../ranking/contextRules';
import {
  MIN_CANDIDATE_SCORE,
  rankCandidates,
  sortByScore,
  type Candidate,
} from '../../ranking/rankCandidates';
import { getLineAt } from '../../segmentation/lines';
import { createLabeledValuePattern, findLabeledValues } from '../../text/labels';
import { COMPANY_LABELS } from '../../text/labelTerms';
import { HAN, isPrecededBy, regex } from '../../text/patterns';
import { areOverlapping, sliceSpan, truncateSpan } from '../../text/spans';
import { isJobTitle } from '../position/jobTitles';
import * as names from './companyNames';
import * as rules from './companyRules';
import { LEGAL_SUFFIXES, PERSONAL_MAIL_DOMAINS } from './englishCompanyTerms';
import { findPersonWeights } from './personNames';

const LABELED_COMPANY = regex`(?<!\b(?:current|previous|former|the|your|about) |目前|[前现原])${createLabeledValuePattern(COMPANY_LABELS)}`;

/** Where the name in `Client: Acme Ltd (FTSE 250), Leeds` ends. */
const LABELED_COMPANY_END = regex`[;。|<\ue000-\ue00f]|,(?! ?${LEGAL_SUFFIXES})| - |\((?![${HAN}]{2,4}\).{0,10}公司)|(?<=[a-z]{4})\. `;

const MIN_DOMAIN_MATCH_LENGTH = 4;
const PLACE_PREPOSITION = /\bat /;
const SENTENCE_START = regex`^|[.!?] `;

/** `Forge Recruitment` is more often an agency than a department of Forge. */
const AGENCY_SUFFIX = / recruitment(?: ltd| limited| group)?$/i;

interface CompanyEvidence {
  invitation: Invitation;
  text: string;
  /** `acme` from `dana@acme.com` and from `acme.zoom.us` */
  domainLabels: string[];
  isFromAgency: boolean;
  addressSpans: SourceSpan[];
}

function listDomainLabels({ webLinks, emailLinks }: Invitation): string[] {
  return [...webLinks, ...emailLinks]
    .flatMap(({ url }) => {
      const { domainWithoutSuffix, subdomain } = parseHostname(url);
      return [domainWithoutSuffix ?? '', ...(subdomain ?? '').split('.')];
    })
    .filter(label => !PERSONAL_MAIL_DOMAINS.includes(label) && !names.isVendor(label))
    .map(normalizeName);
}

function getDomainWeight(name: string, domainLabels: string[]): number {
  const key = normalizeName(name);
  if (domainLabels.some(label => label === key || label === getAcronym(name))) {
    return WEIGHT.good;
  }
  const brand = startsWithOrdinaryWord(name) ? key : normalizeName(names.getFirstWord(name));
  const isPartialMatch = domainLabels.some(
    label =>
      Math.min(label.length, brand.length) >= MIN_DOMAIN_MATCH_LENGTH &&
      (key.startsWith(label) || label.startsWith(brand)),
  );
  return isPartialMatch ? WEIGHT.medium : WEIGHT.none;
}

function scorePhrase(evidence: CompanyEvidence, phrase: Phrase): Candidate[] {
  const { invitation, text, domainLabels, isFromAgency, addressSpans } = evidence;
  const span = names.getCompanySpan(text, phrase);
  const name = sliceSpan(text, span);
  if (names.isGenericName(name)) {
    return [];
  }
  const { kind } = getLineAt(invitation.lines, span.startIndex);
  const employerWeights = getContextWeights(text, span, rules.EMPLOYER_RULES);
  const positionWeights = getContextWeights(text, span, rules.NAME_POSITION_RULES);
  if (names.isVendor(name)) {
    const isAddressed = positionWeights.some(weight => weight > 0);
    return isAddressed
      ? [createTextCandidate(invitation, span, [...employerWeights, ...positionWeights])]
      : [];
  }

  const senderWeights = getContextWeights(text, span, rules.SENDER_RULES);
  const subjectWeights =
    kind === 'subject' ? getContextWeights(text, span, rules.SUBJECT_RULES) : [];
  const domainWeight = getDomainWeight(name, domainLabels);
  const contextWeights = [
    ...employerWeights,
    ...senderWeights,
    ...positionWeights,
    ...subjectWeights,
    kind === 'subject' && WEIGHT.weak,
    kind === 'signature' && WEIGHT.slight,
  ];
  const contextScore = combineWeights([...contextWeights, domainWeight]);
  const isSender = senderWeights.length > 0 || kind === 'signature';
  const isExplicit =
    contextWeights.some(weight => Number(weight) >= WEIGHT.good) ||
    (subjectWeights.length > 0 && !names.isLikePersonName(name));
  const isOrganization = names.hasOrganizationForm(name);
  const isNameLike = isOrganization || !startsWithOrdinaryWord(name);
  const startsSentence = !name.includes(' ') && isPrecededBy(text, span.startIndex, SENTENCE_START);
  const candidate = createTextCandidate(invitation, span, [
    ...contextWeights,
    ...names.getNameWeights(name),
    ...(isOrganization || isExplicit ? [] : names.getPlainNameWeights(name)),
    isSender && employerWeights.length === 0 && WEIGHT.secondary,
    kind === 'footer' && WEIGHT.doubtful,
    !isOrganization &&
      !isExplicit &&
      names.isLikePersonName(name) &&
      !isPrecededBy(text, span.startIndex, PLACE_PREPOSITION) &&
      WEIGHT.doubtful,
    domainWeight,
    contextScore === 0 &&
      (startsWithOrdinaryWord(name) && !names.isLegalName(name)
        ? WEIGHT.unlikely
        : WEIGHT.doubtful),
    phrase.isLowercase && (isNameLike || isExplicit ? WEIGHT.doubtful : WEIGHT.unlikely),
    phrase.isLowercase && contextScore < WEIGHT.weak && WEIGHT.improbable,
    startsSentence && !isNameLike && domainWeight === WEIGHT.none && WEIGHT.doubtful,
    name !== phrase.text && isJobTitle(phrase.text) && WEIGHT.doubtful,
    name !== phrase.text && AGENCY_SUFFIX.test(phrase.text) && WEIGHT.unlikely,
    (names.isAgency(name) || (isFromAgency && isSender)) && WEIGHT.improbable,
    addressSpans.some(addressSpan => areOverlapping(addressSpan, span)) &&
      !isOrganization &&
      WEIGHT.improbable,
  ]);
  return [candidate];
}

export function extractCompany(
  invitation: Invitation,
  phraseIndex: PhraseIndex,
  addressSpans: SourceSpan[],
): Candidate | undefined {
  const { text, phrases } = phraseIndex;
  const evidence = {
    invitation,
    text,
    domainLabels: listDomainLabels(invitation),
    isFromAgency: rules.AGENCY_VOICE.test(text),
    addressSpans,
  };
  const labeledCandidates = findLabeledValues(LABELED_COMPANY, text)
    .map(({ span }) => truncateSpan(text, span, LABELED_COMPANY_END))
    .filter(span => !names.isGenericName(sliceSpan(text, span)))
    .map(span => createTextCandidate(invitation, span, [WEIGHT.certain]));

  const personWeights = findPersonWeights(invitation, phraseIndex);
  const phraseCandidates = phrases
    .flatMap(phrase => scorePhrase(evidence, phrase))
    .map(candidate => {
      const name = sliceSpan(text, candidate.span);
      const weights = names.hasOrganizationForm(name)
        ? []
        : personWeights.get(names.getFirstWord(name));
      return { ...candidate, score: combineWeights([candidate.score, ...(weights ?? [])]) };
    });

  const candidates = [...labeledCandidates, ...phraseCandidates].filter(
    ({ value }) => value.length <= MAX_COMPANY_LENGTH,
  );
  const winner = rankCandidates(candidates, areSameName);
  return winner && expandName(text, winner, candidates);
}

/** Replaces `NIWS` or `Lakemere` by the full name, when the text has one. */
function expandName(text: string, winner: Candidate, candidates: Candidate[]): Candidate {
  const fullName = [winner, ...sortByScore(candidates)].find(
    ({ value, span, score }) =>
      score >= MIN_CANDIDATE_SCORE &&
      areSameName(value, winner.value) &&
      names.hasOrganizationForm(sliceSpan(text, span)),
  );
  return fullName ? { ...winner, value: fullName.value, span: fullName.span } : winner;
}
