import type { Interview } from '../src/domain/interview';
import type { Language } from '../src/domain/language';
import { DAY_MS } from '../src/domain/timeRange';
import { getWallTime, resolveWallTime } from '../src/domain/wallTime';
import { buildInterview } from '../test/buildInterview';
import { SAMPLE_NOW_MS, SAMPLE_TIME_ZONE } from './sampleClock';
import sampleInterviews from './sampleInterviews.json';

export type SampleName = keyof typeof sampleInterviews;

/** The sample's day counts from `nowMs`, and its time of day is in `timeZone`. */
export function createSampleInterview(
  name: SampleName,
  language: Language,
  nowMs = SAMPLE_NOW_MS,
  timeZone = SAMPLE_TIME_ZONE,
): Interview {
  const { dayOffset, time, en, zh } = sampleInterviews[name];
  const [date] = getWallTime(nowMs + dayOffset * DAY_MS, timeZone).split('T');
  const { instantMs } = resolveWallTime(`${date}T${time}`, timeZone);
  const index = Object.keys(sampleInterviews).indexOf(name);

  return buildInterview({
    id: `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`,
    startUtc: new Date(instantMs).toISOString(),
    eventTimeZone: timeZone,
    reminderOffsetsMin: [10, 60],
    ...((language === 'zh' ? { ...en, ...zh } : en) as Partial<Interview>),
  });
}

/** A job search in progress, sorted by start: past rounds, a conflict tomorrow, other zones. */
export function createSampleInterviews(
  language: Language,
  nowMs = SAMPLE_NOW_MS,
  timeZone = SAMPLE_TIME_ZONE,
): Interview[] {
  const names = Object.keys(sampleInterviews) as SampleName[];
  return names.map(name => createSampleInterview(name, language, nowMs, timeZone));
}
