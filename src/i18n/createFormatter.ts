import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import 'moment/locale/zh-cn';
import type { Language } from '../domain/language';
import { MINUTE_MS, type TimeRange } from '../domain/timeRange';
import { parseWallTimeAsUtc, type WallTime } from '../domain/wallTime';

const MOMENT_FORMATS = {
  en: {
    locale: 'en',
    // The no-break space keeps "PM" on the line of its time.
    time12Hour: 'h:mm\u00a0A',
    date: 'ddd, D MMM',
    dateWithYear: 'ddd, D MMM YYYY',
    monthDay: 'D MMM',
    month: 'MMMM YYYY',
  },
  zh: {
    locale: 'zh-cn',
    time12Hour: 'Ah:mm',
    date: 'M月D日 ddd',
    dateWithYear: 'YYYY年M月D日 ddd',
    monthDay: 'M月D日',
    month: 'YYYY年M月',
  },
};

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1_440;

/** A longer countdown shows whole hours only. */
const MAX_PRECISE_COUNTDOWN_MIN = 3 * MINUTES_PER_HOUR;

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(t: TFunction, language: Language, uses24HourClock: boolean) {
  const formats = MOMENT_FORMATS[language];

  function createInstantFormatter(pattern: string) {
    return (instantMs: number, timeZone: string) =>
      moment.tz(instantMs, timeZone).locale(formats.locale).format(pattern);
  }

  const formatTime = createInstantFormatter(uses24HourClock ? 'HH:mm' : formats.time12Hour);
  const formatYear = createInstantFormatter('YYYY');
  const formatDateWithoutYear = createInstantFormatter(formats.date);
  const formatDateWithYear = createInstantFormatter(formats.dateWithYear);

  /** "Wed, 12 May", with the year when it is not the current one. */
  function formatDate(instantMs: number, timeZone: string): string {
    return formatYear(instantMs, timeZone) === formatYear(Date.now(), timeZone)
      ? formatDateWithoutYear(instantMs, timeZone)
      : formatDateWithYear(instantMs, timeZone);
  }

  /** "Wed, 12 May · 15:00" */
  function formatDateTime(instantMs: number, timeZone: string): string {
    return `${formatDate(instantMs, timeZone)} · ${formatTime(instantMs, timeZone)}`;
  }

  /** Like `formatDateTime`, but also for a time that a daylight-saving change skips. */
  function formatWallTime(wallTime: WallTime): string {
    return formatDateTime(parseWallTimeAsUtc(wallTime), 'UTC');
  }

  /** "15:00 – 16:00" */
  function formatTimeRange({ startMs, endMs }: TimeRange, timeZone: string): string {
    return `${formatTime(startMs, timeZone)} – ${formatTime(endMs, timeZone)}`;
  }

  /** "45 min", "1 h", "1 h 30 min" or "1 day" */
  function formatDuration(durationMin: number): string {
    const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
    const minutes = durationMin % MINUTES_PER_HOUR;
    if (hours === 0) {
      return t('common.time.minutes', { count: minutes });
    }
    if (durationMin % MINUTES_PER_DAY === 0) {
      return t('common.time.days', { count: durationMin / MINUTES_PER_DAY });
    }
    return minutes === 0
      ? t('common.time.hours', { count: hours })
      : t('common.time.hoursAndMinutes', { hours, minutes });
  }

  /** "in 1 h 42 min", "in 20 h" or "56 min left". Null from 24 h ahead, and after the end. */
  function formatCountdown({ startMs, endMs }: TimeRange, nowMs: number): string | null {
    const untilStartMin = Math.ceil((startMs - nowMs) / MINUTE_MS);
    if (nowMs >= endMs || untilStartMin >= MINUTES_PER_DAY) {
      return null;
    }
    if (nowMs >= startMs) {
      const untilEndMin = Math.ceil((endMs - nowMs) / MINUTE_MS);
      return t('common.time.remaining', { duration: formatDuration(untilEndMin) });
    }
    const roundedMin =
      untilStartMin > MAX_PRECISE_COUNTDOWN_MIN
        ? untilStartMin - (untilStartMin % MINUTES_PER_HOUR)
        : untilStartMin;
    return t('common.time.startsIn', { duration: formatDuration(roundedMin) });
  }

  /** "10 min, 1 h and 1 day". Hermes has no Intl.ListFormat. */
  function formatList(items: string[]): string {
    const leadingItems = items.slice(0, -1).join(t('common.listSeparator'));
    return [leadingItems, items.at(-1)].filter(Boolean).join(t('common.lastListSeparator'));
  }

  return {
    formatList,
    formatWallTime,
    formatTime,
    formatDate,
    formatDateTime,
    formatTimeRange,
    formatDuration,
    formatCountdown,
    formatWeekday: createInstantFormatter('ddd'),
    formatMonthDay: createInstantFormatter(formats.monthDay),
    formatMonth: createInstantFormatter(formats.month),
  };
}
