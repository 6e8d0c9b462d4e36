import type { Language } from '../language';
import { normalizeSearchText } from '../searchText';
import { getUtcOffsetMin } from '../wallTime';
import { catalog, getGenericName } from './catalog';
import type { CatalogZone } from './types';
import { parseUtcOffset } from './utcOffset';

const CHINESE_CHARACTER_PATTERN = /[\u4e00-\u9fff]/;

interface TimeZoneMatch {
  timeZone: string;
  /** The city that matched, when it is not the one that names the zone: "Seattle". */
  matchedCity: string | null;
}

/** A zone has one entry for its own names, followed by one for each of its other cities. */
interface IndexEntry {
  timeZone: string;
  otherCityNames: string[] | null;
  /** Normalized terms between bars: `|berlin|柏林|germany|德国|cet|`. */
  searchText: string;
}

let searchIndex: IndexEntry[] | undefined;

function buildIndexEntries(zone: CatalogZone): IndexEntry[] {
  const createEntry = (terms: string[], otherCityNames: string[] | null): IndexEntry => ({
    timeZone: zone.timeZone,
    otherCityNames,
    searchText: `|${normalizeSearchText(terms.join('|'))}|`,
  });
  const zoneNames = [zone.city, catalog.countries[zone.countryCode], getGenericName(zone)];
  return [
    createEntry([...zoneNames.flatMap(Object.values), zone.timeZone, ...zone.keywords], null),
    ...zone.otherCities.map(cityNames => createEntry(cityNames, cityNames)),
  ];
}

export function loadSearchIndex(): IndexEntry[] {
  searchIndex ??= catalog.zones.flatMap(buildIndexEntries);
  return searchIndex;
}

function getCityName([englishName, chineseName]: string[], language: Language): string {
  return language === 'zh' ? (chineseName ?? englishName) : englishName;
}

function searchByName(query: string, language: Language): TimeZoneMatch[] {
  // From the best kind of match to the worst: a whole term, a term's start, a word's start.
  // Chinese has no spaces, so a word can start anywhere.
  const wordStart = CHINESE_CHARACTER_PATTERN.test(query) ? query : ` ${query}`;
  const substrings = [`|${query}|`, `|${query}`, wordStart];
  const candidates = loadSearchIndex().filter(entry => entry.searchText.includes(query));

  const matches = new Map<string, TimeZoneMatch>();
  for (const substring of substrings) {
    for (const { timeZone, otherCityNames, searchText } of candidates) {
      if (!matches.has(timeZone) && searchText.includes(substring)) {
        const matchedCity = otherCityNames && getCityName(otherCityNames, language);
        matches.set(timeZone, { timeZone, matchedCity });
      }
    }
  }
  return [...matches.values()];
}

function searchByOffset(offsetMin: number, referenceMs: number): TimeZoneMatch[] {
  // moment unpacks a zone on its first lookup, so `offsetsMin` rules most zones out before that.
  return catalog.zones
    .filter(zone => zone.offsetsMin.includes(offsetMin))
    .filter(zone => getUtcOffsetMin(referenceMs, zone.timeZone) === offsetMin)
    .map(zone => ({ timeZone: zone.timeZone, matchedCity: null }));
}

/**
 * Finds zones by city, country, name or abbreviation in either language, best match first, or by
 * their offset at `referenceMs`. `language` only selects the spelling of `matchedCity`.
 */
export function searchTimeZones(
  query: string,
  language: Language,
  referenceMs: number,
): TimeZoneMatch[] {
  const offsetMin = parseUtcOffset(query);
  return offsetMin === null
    ? searchByName(normalizeSearchText(query), language)
    : searchByOffset(offsetMin, referenceMs);
}
