import { TurboModuleRegistry } from 'react-native';

// Only the native module is replaced, so the library's own language matching runs.
const localizeModule = {
  getCountry: jest.fn(),
  getLocales: jest.fn(),
  getTimeZone: jest.fn(),
  uses24HourClock: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(localizeModule);
const { nativeDeviceLocale } = require('../nativeDeviceLocale');

function setLanguageTags(languageTags) {
  localizeModule.getLocales.mockReturnValue(
    languageTags.map(languageTag => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  );
}

beforeEach(() => {
  setLanguageTags(['en-US']);
  localizeModule.getCountry.mockReturnValue('US');
  localizeModule.getTimeZone.mockReturnValue('America/New_York');
  localizeModule.uses24HourClock.mockReturnValue(false);
});

it("returns the phone's preferences", () => {
  expect(nativeDeviceLocale.getPreferences()).toEqual({
    language: 'en',
    timeZone: 'America/New_York',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

it.each([
  [['zh-Hans-CN'], 'zh'],
  [['zh-Hant-TW'], 'zh'],
  [['de-DE', 'zh-Hans-CN', 'en-US'], 'zh'],
  [['en-GB', 'zh-Hans-CN'], 'en'],
  [['de-DE'], 'en'],
])('maps the languages %j to %s', (languageTags, expectedLanguage) => {
  setLanguageTags(languageTags);

  expect(nativeDeviceLocale.getPreferences().language).toBe(expectedLanguage);
});

it.each([
  ['CN', 1],
  ['DE', 1],
  ['EG', 6],
  ['UN', 1],
])('starts the week in region %s on day %i', (country, expectedFirstWeekday) => {
  localizeModule.getCountry.mockReturnValue(country);

  expect(nativeDeviceLocale.getPreferences().firstWeekday).toBe(expectedFirstWeekday);
});

it('follows a change of time zone', () => {
  nativeDeviceLocale.getPreferences();
  localizeModule.getTimeZone.mockReturnValue('Asia/Shanghai');

  expect(nativeDeviceLocale.getPreferences().timeZone).toBe('Asia/Shanghai');
});

it("falls back to the JavaScript engine's zone when the phone's zone name is unknown", () => {
  localizeModule.getTimeZone.mockReturnValue('GMT+08:00');

  expect(nativeDeviceLocale.getPreferences().timeZone).toBe(process.env.TZ);
});
