import { MAX_POSITION_LENGTH, type SourceSpan } from '../../../../../contract';
import { createTextCandidate, type Invitation } from '../../invitation';
import type { PhraseIndex } from '../../phrases/findPhrases';
import { rankNames } from '../../phrases/rankNames';
import { WEIGHT } from '../../ranking/contextRules';
import { flagCandidate, type Candidate } from '../../ranking/rankCandidates';
import { createLabeledValuePattern, findLabeledValues } from '../../text/labels';
import { POSITION_LABELS } from '../../text/labelTerms';
import { HAN, regex } from '../../text/patterns';
import { ALL_MASKS, areOverlapping, sliceSpan, truncateSpan } from '../../text/spans';
import { findEnclosedTitles } from './findEnclosedTitles';
import { scoreTitlePhrase } from './scoreTitlePhrase';

const LABELED_POSITION = createLabeledValuePattern(POSITION_LABELS);

/** `R0000418827 ` before a title */
const LEADING_REQUISITION = /^[A-Z#-]{0,5}\d[\w-]{3,}[ :-]+|^["[]/;

/** A requisition number, a salary or a remark after a title: ` (J13407)`, ` 6-8K`, ` at Acme` */
const LABELED_POSITION_END = regex`
  [;。|<"\]\t${ALL_MASKS}]| ?\((?:[^()]{0,30}[\d,]|[^()]{30})
  |[ ,-]{1,3}(?:[a-z#-]{0,5}\d{5}|(?:req|ref|job id)\b|[$£€₹]|[\d.]+k?-[\d.]+[k千万元])
  |(?<=[${HAN})]) ?,| (?:at|with|·) |(?<=[a-z)]{4})\.(?: |$)`;

/** `Plinth Engineering Manager`, `极客湾视频剪辑`: long enough to start with an unrecognized company */
const LONG_TITLE = regex`^(?:\w+ ){2}\w|[${HAN}]{7}`;

function findLabeledSpans(text: string): SourceSpan[] {
  return findLabeledValues(LABELED_POSITION, text).map(({ value, span }) => {
    const startIndex = span.startIndex + (LEADING_REQUISITION.exec(value)?.[0].length ?? 0);
    return truncateSpan(text, { ...span, startIndex }, LABELED_POSITION_END);
  });
}

function expandTitle(
  { sourceText }: Invitation,
  title: Candidate,
  enclosedSpans: SourceSpan[],
): Candidate {
  const span = enclosedSpans.find(enclosedSpan => areOverlapping(enclosedSpan, title.span));
  return span ? { ...title, span, value: sliceSpan(sourceText, span) } : title;
}

export function extractPosition(
  invitation: Invitation,
  { text, phrases }: PhraseIndex,
  company: Candidate | undefined,
): Candidate | undefined {
  const companyName = company ? sliceSpan(text, company.span) : '';
  const labeledSpans = findLabeledSpans(invitation.maskedText);
  const enclosedSpans = findEnclosedTitles(text).filter(
    span => !company || !sliceSpan(text, span).includes(companyName.split(' ')[0]),
  );
  const candidates = [
    ...labeledSpans.map(span => createTextCandidate(invitation, span, [WEIGHT.certain])),
    ...phrases
      .filter(phrase => !labeledSpans.some(span => areOverlapping(span, phrase.span)))
      .map(phrase => scoreTitlePhrase(invitation, text, phrase, companyName))
      .map(candidate => expandTitle(invitation, candidate, enclosedSpans)),
  ];
  const winner = rankNames(
    text,
    candidates.filter(({ value }) => value !== '' && value.length <= MAX_POSITION_LENGTH),
  );
  const mayIncludeCompany = winner && !company && LONG_TITLE.test(winner.value);
  return mayIncludeCompany ? flagCandidate(winner, 'low_confidence') : winner;
}
