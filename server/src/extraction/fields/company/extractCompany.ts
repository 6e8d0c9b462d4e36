import { MAX_COMPANY_LENGTH } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { areSameName } from '../../phrases/areSameName';
import type { PhraseIndex } from '../../phrases/findPhrases';
import { rankNames } from '../../phrases/rankNames';
import { WEIGHT } from '../../ranking/contextRules';
import {
  flagCandidate,
  MIN_CANDIDATE_SCORE,
  rankCandidates,
  sortByScore,
  type Candidate,
} from '../../ranking/rankCandidates';
import { getRecencyAt } from '../../segmentation/lines';
import { createLabeledValuePattern, findLabeledValues } from '../../text/labels';
import { COMPANY_LABELS } from '../../text/labelTerms';
import { findMatches, HAN, regex } from '../../text/patterns';
import { ALL_MASKS, sliceSpan, truncateSpan } from '../../text/spans';
import { findEnclosedTitles } from '../position/findEnclosedTitles';
import { listStandaloneNames } from './companySpans';
import { listDomainLabels } from './domains';
import { LEGAL_SUFFIXES } from './englishCompanyTerms';
import { getNameForm, isOrganizationForm } from './nameForms';
import { createPersonIndex } from './personNames';
import { scoreCompanyPhrase, type CompanyCandidate } from './scoreCompanyPhrase';
import { AGENCY_WORDING } from './senderRules';

/** `Employer: Acme`; not `Current employer: Acme` or `Message from the employer: …` */
const LABELED_COMPANY = regex`
  (?=${COMPANY_LABELS}|^|\[)(?<!\b(?:current|previous|former|the|your|about) |目前|[前现原])
  ${createLabeledValuePattern(COMPANY_LABELS)}`;

/** Where the name in `Client: Acme Ltd (FTSE 250), Leeds` ends. */
const LABELED_COMPANY_END = regex`
  [;。|<${ALL_MASKS}]|,(?! ?${LEGAL_SUFFIXES})
  | - |\((?![${HAN}]{2,4}\).{0,10}公司|\w+\) (?:ltd|limited))|(?<=[a-z]{4})\.(?: |$)`;

function isWithinLengthLimit({ value }: Candidate): boolean {
  return value.length <= MAX_COMPANY_LENGTH;
}

function findLabeledCandidates(invitation: Invitation, text: string): Candidate[] {
  return findLabeledValues(LABELED_COMPANY, text)
    .map(({ span }) => truncateSpan(text, span, LABELED_COMPANY_END))
    .filter(span => getNameForm(sliceSpan(text, span)) !== 'generic')
    .map(span => createTextCandidate(invitation, span, [WEIGHT.certain]))
    .filter(isWithinLengthLimit);
}

/**
 * Nearly every invitation names the employer, in more wordings than rules can list. So a proper name
 * that is not explained as a person, a location or a product is offered for review.
 */
function rankProperNames(candidates: CompanyCandidate[]): Candidate | undefined {
  const winner = rankCandidates(
    candidates.map(candidate => ({ ...candidate, score: candidate.fallbackScore })),
    areSameName,
  );
  return winner && flagCandidate(winner, winner.flagReason ?? 'low_confidence');
}

/** Replaces `NIWS` or `Lakemere` by the full name, when the text has one. */
function expandName(text: string, winner: Candidate, candidates: Candidate[]): Candidate {
  const fullName = [winner, ...sortByScore(candidates)].find(
    ({ value, span, score }) =>
      score >= MIN_CANDIDATE_SCORE &&
      areSameName(value, winner.value) &&
      isOrganizationForm(getNameForm(sliceSpan(text, span))),
  );
  return fullName ? { ...winner, value: fullName.value, span: fullName.span } : winner;
}

export function extractCompany(
  invitation: Invitation,
  phraseIndex: PhraseIndex,
): Candidate | undefined {
  const { text, phrases } = phraseIndex;
  const agencyRecencies = findMatches(AGENCY_WORDING, text).map(({ span }) =>
    getRecencyAt(invitation.lines, span),
  );
  const evidence = {
    invitation,
    text,
    standaloneNames: listStandaloneNames(phrases),
    enclosedTitleSpans: findEnclosedTitles(text),
    domainLabels: listDomainLabels(invitation),
    personIndex: createPersonIndex(invitation, phraseIndex),
    agencyRecency: agencyRecencies.length > 0 ? Math.min(...agencyRecencies) : undefined,
  };
  const phraseCandidates = phrases
    .map(phrase => scoreCompanyPhrase(evidence, phrase))
    .filter(isWithinLengthLimit);
  const candidates = [...findLabeledCandidates(invitation, text), ...phraseCandidates];
  const winner = rankNames(text, candidates) ?? rankProperNames(phraseCandidates);
  return winner && expandName(text, winner, candidates);
}
