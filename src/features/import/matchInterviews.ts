import { EXTRACTED_FIELDS, type ExtractedField, type ExtractionResult } from '../../../contract';
import type { Interview } from '../../domain/interview';
import { normalizeMeetingId } from '../../domain/meeting';
import { getInterviewStatus } from '../../domain/status';
import { DAY_MS } from '../../domain/timeRange';
import { applyExtraction, getFormValues, getStartMs, type FormValues } from '../interview';

/** `related` is most likely another round: those often reuse the company and the meeting room. */
type MatchKind = 'cancellation' | 'duplicate' | 'reschedule' | 'update' | 'related';

/** A change of zone shows as a change of the start. */
export type ComparedField = Exclude<ExtractedField, 'timeZone'>;

export interface InterviewMatch {
  interview: Interview;
  kind: MatchKind;
  oldValues: FormValues;
  newValues: FormValues;
  changedFields: ComparedField[];
}

const COMPARED_FIELDS = EXTRACTED_FIELDS.filter(field => field !== 'timeZone');
const IDENTIFYING_FIELDS = ['meetingId', 'meetingUrl', 'company'] as const;

function getComparisonKey(values: FormValues, field: ComparedField): string | number {
  switch (field) {
    case 'startLocal':
      return getStartMs(values);
    case 'meetingId':
      return normalizeMeetingId(values.meetingId);
    case 'position':
    case 'round':
    case 'location':
      return values[field].toLowerCase();
    default:
      return values[field];
  }
}

function getMatchKind(result: ExtractionResult, changedFields: ComparedField[]): MatchKind {
  const hasNewStart = changedFields.includes('startLocal');
  const hasSameStart = result.startLocal !== null && !hasNewStart;
  if (result.messageType === 'cancellation') {
    return 'cancellation';
  }
  if (hasSameStart) {
    return changedFields.length === 0 ? 'duplicate' : 'update';
  }
  return result.messageType === 'reschedule' ? 'reschedule' : 'related';
}

function compareInterview(interview: Interview, result: ExtractionResult): InterviewMatch {
  const oldValues = getFormValues(interview);
  const newValues = applyExtraction(oldValues, result);
  const changedFields = COMPARED_FIELDS.filter(
    field => getComparisonKey(oldValues, field) !== getComparisonKey(newValues, field),
  );
  return {
    interview,
    kind: getMatchKind(result, changedFields),
    oldValues,
    newValues,
    changedFields,
  };
}

function isAboutInterview(result: ExtractionResult, match: InterviewMatch): boolean {
  const { kind, oldValues, newValues, changedFields } = match;
  // A smaller difference can come from a zone that the cancellation does not name.
  if (
    kind === 'cancellation' &&
    Math.abs(getStartMs(newValues) - getStartMs(oldValues)) >= DAY_MS
  ) {
    return false;
  }
  const identifyingFields = IDENTIFYING_FIELDS.filter(field => result[field]);
  // A chat message such as "Can we move it to Friday?" could be about any saved interview.
  if (identifyingFields.length === 0) {
    return result.messageType !== 'invitation';
  }
  return identifyingFields.some(field => !changedFields.includes(field));
}

/** The upcoming interviews that `result` could be about. An exact repeat is the only match. */
export function matchInterviews(
  result: ExtractionResult,
  interviews: readonly Interview[],
  nowMs: number,
): InterviewMatch[] {
  const matches = interviews
    .filter(interview => getInterviewStatus(interview, nowMs) !== 'past')
    .map(interview => compareInterview(interview, result))
    .filter(match => isAboutInterview(result, match));
  const duplicate = matches.find(match => match.kind === 'duplicate');
  return duplicate ? [duplicate] : matches;
}
