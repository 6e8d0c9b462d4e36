import type { z } from 'zod';
import type { Interview } from '../domain/interview';
import { SCHEMA_VERSION, type Settings } from '../domain/settings';
import type { Entry } from './GenerationStore';

export const SETTINGS_KEY = 'settings';
export const INTERVIEW_KEY_PREFIX = 'interview/';

export function getInterviewKey(id: string): string {
  return INTERVIEW_KEY_PREFIX + id;
}

export function serializeInterview(interview: Interview): Entry {
  return [
    getInterviewKey(interview.id),
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...interview }),
  ];
}

export function serializeSettings(settings: Settings): Entry {
  return [SETTINGS_KEY, JSON.stringify(settings)];
}

/** Returns null when `value` is not JSON or does not satisfy `schema`. */
export function parseStoredValue<Value>(value: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(value));
  } catch {
    return null;
  }
}
