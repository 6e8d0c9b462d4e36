import { rawTimeZones } from '@vvo/tzdb';
import moment from 'moment-timezone';
import zoneTable from 'moment-timezone/data/meta/latest.json';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import type { Language } from '../../src/domain/language';
import { normalizeSearchText } from '../../src/domain/searchText';
import type { LocalizedText, TimeZoneCatalog } from '../../src/domain/timeZones/types';
import { getCountryName, getExemplarCity, getGenericName, listAliases } from './cldr';
import { MAJOR_ZONES } from './majorZones';

const OUTPUT_PATH = path.join(__dirname, '../../src/domain/timeZones/catalogData.json');
const WORLD_REGION_CODE = '001';
const CREDIT =
  'Generated from the IANA time zone database (public domain), Unicode CLDR (Unicode License v3) ' +
  'and GeoNames (CC BY 4.0, through @vvo/tzdb).';

const COUNTRY_CODES = new Map([
  ['UTC', WORLD_REGION_CODE],
  ...Object.values(zoneTable.zones).map(zone => [zone.name, zone.countries[0]] as const),
]);

function localizeText(getText: (language: Language) => string): LocalizedText {
  return { en: getText('en'), zh: getText('zh') };
}

function findGeoNamesZone(timeZone: string) {
  return rawTimeZones.find(zone => zone.name === timeZone);
}

function listLinks(timeZone: string): string[] {
  return listAliases(timeZone).filter(alias => !COUNTRY_CODES.has(alias));
}

function listOtherCities(timeZone: string): string[][] {
  const translatedCities = MAJOR_ZONES[timeZone]?.cities ?? {};
  const knownNames = [getExemplarCity(timeZone, 'en'), ...Object.keys(translatedCities)].map(
    normalizeSearchText,
  );
  const untranslatedCities = (findGeoNamesZone(timeZone)?.mainCities ?? [])
    .filter(city => city !== '' && !knownNames.includes(normalizeSearchText(city)))
    .map(city => [city]);
  return [...Object.entries(translatedCities), ...untranslatedCities];
}

/** The zone in the middle of winter and of summer of the current year. */
function sampleSeasons(timeZone: string): moment.Moment[] {
  return [0, 6].map(month => moment.tz({ month, day: 15 }, timeZone));
}

function listKeywords(timeZone: string): string[] {
  const geoNamesZone = findGeoNamesZone(timeZone);
  // tzdb writes a number such as +04 where a zone has no established abbreviation.
  const abbreviations = [
    ...sampleSeasons(timeZone).map(sample => sample.zoneAbbr()),
    geoNamesZone?.abbreviation ?? '',
  ].filter(abbreviation => /^[A-Z]+$/i.test(abbreviation));
  return [...new Set([...(MAJOR_ZONES[timeZone]?.keywords ?? []), ...abbreviations])];
}

function sortByCity(timeZones: string[], language: Language): string[] {
  const collator = new Intl.Collator(language);
  return timeZones.toSorted((first, second) =>
    collator.compare(getExemplarCity(first, language), getExemplarCity(second, language)),
  );
}

function buildCatalog(): TimeZoneCatalog {
  const timeZones = [
    ...new Set([...Object.keys(MAJOR_ZONES), ...[...COUNTRY_CODES.keys()].sort()]),
  ];
  const catalog: TimeZoneCatalog = {
    credit: CREDIT,
    zones: [],
    alphabeticalIndexes: {
      en: sortByCity(timeZones, 'en').map(timeZone => timeZones.indexOf(timeZone)),
      zh: sortByCity(timeZones, 'zh').map(timeZone => timeZones.indexOf(timeZone)),
    },
    countries: {},
    chineseGenericNames: {},
    links: {},
  };

  for (const timeZone of timeZones) {
    const countryCode = COUNTRY_CODES.get(timeZone);
    if (countryCode === undefined) {
      throw new Error(`MAJOR_ZONES has the key "${timeZone}", which is not a current IANA zone`);
    }
    const genericName =
      MAJOR_ZONES[timeZone]?.genericName ??
      localizeText(language => getGenericName(timeZone, language));

    catalog.zones.push({
      timeZone,
      city: localizeText(language => getExemplarCity(timeZone, language)),
      countryCode,
      genericName: genericName.en,
      offsetsMin: [...new Set(sampleSeasons(timeZone).map(sample => sample.utcOffset()))],
      keywords: [...listKeywords(timeZone), ...listLinks(timeZone)],
      otherCities: listOtherCities(timeZone),
    });
    catalog.countries[countryCode] = localizeText(language =>
      getCountryName(countryCode, language),
    );
    catalog.chineseGenericNames[genericName.en] = genericName.zh;
    for (const link of listLinks(timeZone)) {
      catalog.links[link] = timeZone;
    }
  }
  return catalog;
}

async function main(): Promise<void> {
  const catalog = buildCatalog();
  const prettierOptions = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(catalog), prettierOptions));
  console.log(`Wrote ${catalog.zones.length} zones to ${path.relative('.', OUTPUT_PATH)}`);
}

main();
