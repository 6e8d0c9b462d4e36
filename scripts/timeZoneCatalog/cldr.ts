import bcp47 from 'cldr-bcp47/bcp47/timezone.json';
import englishNames from 'cldr-dates-full/main/en/timeZoneNames.json';
import chineseNames from 'cldr-dates-full/main/zh/timeZoneNames.json';
import type { Language } from '../../src/domain/language';

/** CLDR nests zones by the segments of their names. */
interface ZoneTree {
  [segment: string]: ZoneTree | string | undefined;
}

const ZONE_TREES: Record<Language, ZoneTree> = {
  en: englishNames.main.en.dates.timeZoneNames.zone,
  zh: chineseNames.main.zh.dates.timeZoneNames.zone,
};

const ALIAS_GROUPS = Object.values(bcp47.keyword.u.tz).flatMap(entry =>
  typeof entry === 'object' && '_alias' in entry ? [entry._alias.split(' ')] : [],
);

/** Every name of `timeZone`, itself included. CLDR keys its data by the first one. */
export function listAliases(timeZone: string): string[] {
  return ALIAS_GROUPS.find(aliases => aliases.includes(timeZone)) ?? [timeZone];
}

/** CLDR omits a city that is spelled like the last segment of its zone's name. */
export function getExemplarCity(timeZone: string, language: Language): string {
  const path = [...listAliases(timeZone)[0].split('/'), 'exemplarCity'];
  let node: ZoneTree[string] = ZONE_TREES[language];
  for (const segment of path) {
    node = typeof node === 'object' ? node[segment] : undefined;
  }
  return typeof node === 'string' ? node : timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

export function getCountryName(countryCode: string, language: Language): string {
  return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode;
}

export function getGenericName(timeZone: string, language: Language): string {
  const formatter = new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'longGeneric' });
  return formatter.formatToParts().find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}
