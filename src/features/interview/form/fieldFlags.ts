import {
  EXTRACTED_FIELDS,
  FLAG_CONFIDENCE_THRESHOLD,
  type ExtractedField,
  type ExtractionResult,
  type FlagReason,
} from '../../../../contract';
import { normalizeMeetingId } from '../../../domain/meeting';
import type { FieldName, FormValues } from './formSchema';
import { getExtractedTimeZone } from './formValues';

type FieldFlag = FlagReason | 'missing' | 'missing_time_zone' | 'previous_meeting';

export type FieldFlags = Partial<Record<FieldName, FieldFlag>>;

const REQUIRED_FIELDS: ExtractedField[] = ['company', 'startLocal'];
const MEETING_FIELDS: ExtractedField[] = ['meetingUrl', 'meetingId', 'passcode', 'location'];

function namesAnotherMeeting(result: ExtractionResult, baseValues: FormValues): boolean {
  if (result.meetingId && baseValues.meetingId) {
    return normalizeMeetingId(result.meetingId) !== normalizeMeetingId(baseValues.meetingId);
  }
  if (result.meetingUrl && baseValues.meetingUrl) {
    return result.meetingUrl !== baseValues.meetingUrl;
  }
  return result.platform !== 'other' && result.platform !== baseValues.platform;
}

function getFieldFlag(
  field: ExtractedField,
  result: ExtractionResult,
  baseValues: FormValues,
): FieldFlag | undefined {
  if (field === 'timeZone' && getExtractedTimeZone(result) === null) {
    const keepsSavedStart = result.startLocal === null && baseValues.startLocal !== '';
    return keepsSavedStart ? undefined : 'missing_time_zone';
  }
  if (result[field]) {
    const isUncertain = (result.confidence[field] ?? 1) < FLAG_CONFIDENCE_THRESHOLD;
    return isUncertain ? (result.flagReasons[field] ?? 'low_confidence') : undefined;
  }
  if (baseValues[field] === '') {
    return REQUIRED_FIELDS.includes(field) ? 'missing' : undefined;
  }
  const isStale = MEETING_FIELDS.includes(field) && namesAnotherMeeting(result, baseValues);
  return isStale ? 'previous_meeting' : undefined;
}

/** The fields that the user should check after `result` was applied to `baseValues`. */
export function getFieldFlags(result: ExtractionResult, baseValues: FormValues): FieldFlags {
  return Object.fromEntries(
    EXTRACTED_FIELDS.map(field => [field, getFieldFlag(field, result, baseValues)]),
  );
}
