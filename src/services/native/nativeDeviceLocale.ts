import moment from 'moment-timezone';
import {
  findBestLanguageTag,
  getCountry,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { getWeekStartByRegion } from 'weekstart';
import type { Language } from '../../domain/language';
import { isKnownTimeZone } from '../../domain/wallTime';
import type { DeviceLocale } from '../DeviceLocale';

function getKnownTimeZone(): string {
  const timeZone = getTimeZone();
  // A phone can report `GMT+08:00` or a zone newer than moment's data. guess() then finds a zone
  // with the same offsets; `true` bypasses its cache.
  return isKnownTimeZone(timeZone) ? timeZone : moment.tz.guess(true);
}

export const nativeDeviceLocale: DeviceLocale = {
  getPreferences() {
    return {
      language: findBestLanguageTag<Language>(['en', 'zh'])?.languageTag ?? 'en',
      timeZone: getKnownTimeZone(),
      uses24HourClock: uses24HourClock(),
      firstWeekday: getWeekStartByRegion(getCountry()),
    };
  },
};
