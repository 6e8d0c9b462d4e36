import type { Interview } from '../../domain/interview';
import type { Language } from '../../domain/language';
import { getCanonicalTimeZone, listTimeZones, searchTimeZones } from '../../domain/timeZones';

const COMMON_TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Europe/London',
  'Asia/Shanghai',
];
const MAX_SUGGESTION_COUNT = 5;
const RECENT_INTERVIEW_COUNT = 20;

export type TimeZoneSheetItem =
  | { type: 'section'; key: 'suggested' | 'all' }
  | { type: 'zone'; key: string; timeZone: string; matchedCity: string | null };

/** `preferredTimeZones`, then the zones of the latest interviews, then common zones. */
export function suggestTimeZones(
  preferredTimeZones: readonly string[],
  sortedInterviews: readonly Interview[],
): string[] {
  const recentTimeZones = sortedInterviews
    .slice(-RECENT_INTERVIEW_COUNT)
    .reverse()
    .map(interview => interview.eventTimeZone);
  const candidates = [...preferredTimeZones, ...recentTimeZones, ...COMMON_TIME_ZONES];
  return [...new Set(candidates.map(getCanonicalTimeZone))].slice(0, MAX_SUGGESTION_COUNT);
}

function buildSection(key: 'suggested' | 'all', timeZones: readonly string[]): TimeZoneSheetItem[] {
  return [
    { type: 'section', key },
    ...timeZones.map((timeZone): TimeZoneSheetItem => ({
      type: 'zone',
      key: `${key}/${timeZone}`,
      timeZone,
      matchedCity: null,
    })),
  ];
}

export function buildCatalogItems(
  suggestedTimeZones: readonly string[],
  language: Language,
): TimeZoneSheetItem[] {
  return [
    ...buildSection('suggested', suggestedTimeZones),
    ...buildSection('all', listTimeZones(language)),
  ];
}

export function buildSearchItems(
  query: string,
  language: Language,
  referenceMs: number,
): TimeZoneSheetItem[] {
  return searchTimeZones(query, language, referenceMs).map(match => ({
    type: 'zone',
    key: match.timeZone,
    ...match,
  }));
}
