import { shallow } from 'zustand/shallow';
import type { ExtractionResult } from '../../../../contract';
import { isSameCompany, normalizeCompany } from '../../../domain/company';
import {
  DEFAULT_DURATION_MIN,
  type Interview,
  type InterviewChanges,
  type InterviewFields,
} from '../../../domain/interview';
import { getWallTime, isKnownTimeZone, resolveWallTime } from '../../../domain/wallTime';
import type { FormValues } from './formSchema';

export function createEmptyFormValues(timeZone: string, reminderOffsetsMin: number[]): FormValues {
  return {
    company: '',
    position: '',
    round: '',
    startLocal: '',
    timeZone,
    durationMin: DEFAULT_DURATION_MIN,
    platform: 'other',
    meetingUrl: '',
    meetingId: '',
    passcode: '',
    location: '',
    reminderOffsetsMin,
    notes: '',
  };
}

export function getFormValues(interview: Interview): FormValues {
  return {
    company: interview.company,
    position: interview.position,
    round: interview.round ?? '',
    startLocal: getWallTime(Date.parse(interview.startUtc), interview.eventTimeZone),
    timeZone: interview.eventTimeZone,
    durationMin: interview.durationMin,
    platform: interview.platform,
    meetingUrl: interview.meetingUrl ?? '',
    meetingId: interview.meetingId ?? '',
    passcode: interview.passcode ?? '',
    location: interview.location ?? '',
    reminderOffsetsMin: interview.reminderOffsetsMin,
    notes: interview.notes,
  };
}

/** `startLocal` must not be empty. */
export function getStartMs({ startLocal, timeZone }: FormValues): number {
  return resolveWallTime(startLocal, timeZone).instantMs;
}

export function getInterviewFields(values: FormValues): Omit<InterviewFields, 'source'> {
  return {
    company: values.company,
    position: values.position,
    round: values.round || null,
    startUtc: new Date(getStartMs(values)).toISOString(),
    eventTimeZone: values.timeZone,
    durationMin: values.durationMin,
    platform: values.platform,
    meetingUrl: values.meetingUrl || null,
    meetingId: values.meetingId || null,
    passcode: values.passcode || null,
    location: values.location || null,
    reminderOffsetsMin: values.reminderOffsetsMin,
    notes: values.notes,
  };
}

/** Leaves out unchanged fields, so that saving does not revert what was stored in the meantime. */
export function getChangedFields(oldValues: FormValues, newValues: FormValues): InterviewChanges {
  const oldFields: Record<string, unknown> = getInterviewFields(oldValues);
  const newEntries = Object.entries(getInterviewFields(newValues));
  return Object.fromEntries(newEntries.filter(([key, value]) => !shallow(oldFields[key], value)));
}

/** Null also when the server names a zone that is newer than this app's zone data. */
export function getExtractedTimeZone({ timeZone }: ExtractionResult): string | null {
  return timeZone !== null && isKnownTimeZone(timeZone) ? timeZone : null;
}

/** Keeps the known spelling, since a later message often shortens the name. */
function mergeCompany(oldCompany: string, newCompany: string): string {
  return isSameCompany(normalizeCompany(oldCompany), normalizeCompany(newCompany))
    ? oldCompany
    : newCompany;
}

/** Puts the extracted values over `values`, and keeps whatever the message does not mention. */
export function applyExtraction(values: FormValues, result: ExtractionResult): FormValues {
  const timeZone = getExtractedTimeZone(result) ?? values.timeZone;
  const isSlotAlreadyChosen =
    timeZone === values.timeZone && result.alternativeStartsLocal.includes(values.startLocal);
  // A zone without a time would move the saved start to another instant.
  const keepsStart =
    isSlotAlreadyChosen || (result.startLocal === null && values.startLocal !== '');

  return {
    ...values,
    ...(keepsStart ? {} : { startLocal: result.startLocal ?? '', timeZone }),
    company: mergeCompany(values.company, result.company ?? values.company),
    position: result.position ?? values.position,
    round: result.round ?? values.round,
    durationMin: result.durationMin ?? values.durationMin,
    platform: result.platform === 'other' ? values.platform : result.platform,
    meetingUrl: result.meetingUrl ?? values.meetingUrl,
    meetingId: result.meetingId ?? values.meetingId,
    passcode: result.passcode ?? values.passcode,
    location: result.location ?? values.location,
  };
}
