import type { Language } from '../domain/language';

export interface LocalePreferences {
  language: Language;
  /** Always a zone that moment-timezone knows. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, 1 is Monday, 6 is Saturday. */
  firstWeekday: number;
}

export interface DeviceLocale {
  /** Asks the system on each call, since the user can travel or change settings at any time. */
  getPreferences(): LocalePreferences;
}
