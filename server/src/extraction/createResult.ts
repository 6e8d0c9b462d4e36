import {
  EXTRACTED_FIELDS,
  FLAG_CONFIDENCE_THRESHOLD,
  type ExtractedField,
  type ExtractionResult,
} from '../../../contract';
import type { Candidate } from './ranking/rankCandidates';

export type FieldWinners = {
  [Field in ExtractedField]?: Candidate<NonNullable<ExtractionResult[Field]>>;
};

type ResultDetails = Pick<
  ExtractionResult,
  'sourceText' | 'messageType' | 'alternativeStartsLocal'
>;

export function createResult(winners: FieldWinners, details: ResultDetails): ExtractionResult {
  const result: ExtractionResult = {
    company: winners.company?.value ?? null,
    position: winners.position?.value ?? null,
    round: winners.round?.value ?? null,
    startLocal: winners.startLocal?.value ?? null,
    timeZone: winners.timeZone?.value ?? null,
    durationMin: winners.durationMin?.value ?? null,
    platform: winners.platform?.value ?? 'other',
    meetingUrl: winners.meetingUrl?.value ?? null,
    meetingId: winners.meetingId?.value ?? null,
    passcode: winners.passcode?.value ?? null,
    location: winners.location?.value ?? null,
    confidence: {},
    flagReasons: {},
    sourceSpans: {},
    ...details,
  };
  for (const field of EXTRACTED_FIELDS) {
    const winner = winners[field];
    if (winner) {
      const confidence = Math.round(winner.score * 100) / 100;
      result.confidence[field] = confidence;
      result.sourceSpans[field] = winner.span;
      if (confidence < FLAG_CONFIDENCE_THRESHOLD) {
        result.flagReasons[field] = winner.flagReason ?? 'low_confidence';
      }
    }
  }
  return result;
}
