import { MAX_COMPANY_LENGTH } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import { areSameName } from '../../phrases/areSameName';
import type { PhraseIndex } from '../../phrases/findPhrases';
import { rankNames } from '../../phrases/rankNames';
import { WEIGHT } from '../../ranking/contextRules';
import { MIN_CANDIDATE_SCORE, sortByScore, type Candidate } from '../../ranking/rankCandidates';
import { getRecencyAt } from '../../segmentation/lines';
import { createLabeledValuePattern, findLabeledValues } from '../../text/labels';
import { COMPANY_LABELS } from '../../text/labelTerms';
import { findMatches, HAN, regex } from '../../text/patterns';
import { ALL_MASKS, sliceSpan, truncateSpan } from '../../text/spans';
import { listDomainLabels } from './domains';
import { LEGAL_SUFFIXES } from './englishCompanyTerms';
import { getNameForm, isOrganizationForm } from './nameForms';
import { createPersonIndex } from './personNames';
import { scoreCompanyPhrase } from './scoreCompanyPhrase';
import { AGENCY_VOICE } from './senderRules';

/** `Employer: Acme`; not `Current employer: Acme` or `Message from the employer: …` */
const LABELED_COMPANY = regex`
  (?=${COMPANY_LABELS}|^|\[)(?<!\b(?:current|previous|former|the|your|about) |目前|[前现原])
  ${createLabeledValuePattern(COMPANY_LABELS)}`;

/** Where the name in `Client: Acme Ltd (FTSE 250), Leeds` ends. */
const LABELED_COMPANY_END = regex`
  [;。|<${ALL_MASKS}]|,(?! ?${LEGAL_SUFFIXES})
  | - |\((?![${HAN}]{2,4}\).{0,10}公司|\w+\) (?:ltd|limited))|(?<=[a-z]{4})\.(?: |$)`;

function findLabeledCandidates(invitation: Invitation, text: string): Candidate[] {
  return findLabeledValues(LABELED_COMPANY, text)
    .map(({ span }) => truncateSpan(text, span, LABELED_COMPANY_END))
    .filter(span => getNameForm(sliceSpan(text, span)) !== 'generic')
    .map(span => createTextCandidate(invitation, span, [WEIGHT.certain]));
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
  const agencyRecencies = findMatches(AGENCY_VOICE, text).map(({ span }) =>
    getRecencyAt(invitation.lines, span),
  );
  const evidence = {
    invitation,
    text,
    domainLabels: listDomainLabels(invitation),
    personIndex: createPersonIndex(invitation, phraseIndex),
    agencyRecency: agencyRecencies.length > 0 ? Math.min(...agencyRecencies) : undefined,
  };
  const candidates = [
    ...findLabeledCandidates(invitation, text),
    ...phrases.map(phrase => scoreCompanyPhrase(evidence, phrase)),
  ].filter(({ value }) => value.length <= MAX_COMPANY_LENGTH);
  const winner = rankNames(text, candidates);
  return winner && expandName(text, winner, candidates);
}
