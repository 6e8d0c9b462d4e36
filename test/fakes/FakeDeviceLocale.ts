import type { DeviceLocale, LocalePreferences } from '../../src/services/DeviceLocale';

export class FakeDeviceLocale implements DeviceLocale {
  preferences: LocalePreferences = {
    language: 'en',
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    firstWeekday: 1,
  };

  getPreferences() {
    return { ...this.preferences };
  }
}
