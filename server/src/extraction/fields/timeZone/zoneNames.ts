import { rawTimeZones } from '@vvo/tzdb';
import moment from 'moment-timezone';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { HAN_CHARACTER, splitTerms } from '../../text/patterns';
import { ABBREVIATIONS_BY_ZONE, ALIASES_BY_ZONE } from './zoneTerms';

type NameAndZone = [name: string, zone: string];

/** The CLDR territory code of the default zone of a Windows zone name. */
const WORLD_TERRITORY = '001';
const TIME_SUFFIX = / (?:standard )?time$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeZoneName(name: string): string {
  return name.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().replace(TIME_SUFFIX, '');
}

function listTermEntries(termsByZone: Record<string, string>): NameAndZone[] {
  return Object.entries(termsByZone).flatMap(([zone, terms]) =>
    splitTerms(terms).map((term): NameAndZone => [term, zone]),
  );
}

function listDatabaseEntries(): NameAndZone[] {
  const chineseRegionNames = new Intl.DisplayNames('zh', { type: 'region' });
  return rawTimeZones.flatMap(zone => {
    const isCountryWide = rawTimeZones
      .filter(({ countryCode }) => countryCode === zone.countryCode)
      .every(({ rawOffsetInMinutes }) => rawOffsetInMinutes === zone.rawOffsetInMinutes);
    const countryNames =
      isCountryWide && zone.countryCode
        ? [zone.countryName, chineseRegionNames.of(zone.countryCode) ?? '']
        : [];
    const exemplarCity = zone.name.slice(zone.name.lastIndexOf('/') + 1).replaceAll('_', ' ');
    return [zone.alternativeName, ...zone.mainCities, exemplarCity, ...countryNames].map(
      (name): NameAndZone => [name, zone.name],
    );
  });
}

const ABBREVIATION_ENTRIES = listTermEntries(ABBREVIATIONS_BY_ZONE);

export const ZONE_ABBREVIATIONS = [...new Set(ABBREVIATION_ENTRIES.map(([name]) => name))];

/** The zones in which most interviews take place. */
export const COMMON_ZONES = Object.keys(ABBREVIATIONS_BY_ZONE);

const DATABASE_ENTRIES = listDatabaseEntries();

/** A later entry replaces an earlier one, so London is in England and not in Ontario. */
const ZONE_BY_NAME = new Map(
  [
    ...DATABASE_ENTRIES,
    ...DATABASE_ENTRIES.filter(([, zone]) => COMMON_ZONES.includes(zone)),
    ...WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === WORLD_TERRITORY).map(
      ({ windowsName, iana }): NameAndZone => [windowsName, iana[0]],
    ),
    ...listTermEntries(ALIASES_BY_ZONE),
  ]
    .filter(([name, zone]) => name !== '' && moment.tz.zone(zone))
    .map(([name, zone]) => [normalizeZoneName(name), zone]),
);

/** Looks up a city, country or region, in English or Simplified Chinese. */
export function getZoneByName(name: string): string | undefined {
  return ZONE_BY_NAME.get(normalizeZoneName(name));
}

const LOCATION_NAMES = new Set(
  rawTimeZones.flatMap(zone => [zone.countryName, ...zone.mainCities]).map(normalizeZoneName),
);

export function isCityOrCountry(name: string): boolean {
  return (
    LOCATION_NAMES.has(normalizeZoneName(name)) ||
    (HAN_CHARACTER.test(name) && ZONE_BY_NAME.has(name))
  );
}

/** The most common meaning comes first. */
export function getZonesByAbbreviation(abbreviation: string): string[] {
  const uppercaseName = abbreviation.toUpperCase();
  return ABBREVIATION_ENTRIES.filter(([name]) => name === uppercaseName).map(([, zone]) => zone);
}
