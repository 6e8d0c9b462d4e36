import moment from 'moment-timezone';
import type { Language } from '../language';
import { getUtcOffsetMin } from '../wallTime';
import { catalog, getGenericName } from './catalog';
import { formatUtcOffset } from './utcOffset';

/** These zones are known by name ("Pacific Time", "Beijing Time"). `001` is UTC's region. */
const REGIONS_WITH_NAMED_ZONES = ['US', 'CA', 'AU', 'CN', '001'];

const zonesByName = new Map(catalog.zones.map(zone => [zone.timeZone, zone]));

/** The name under which the catalog lists `timeZone`: `Asia/Kolkata` for `asia/calcutta`. */
export function getCanonicalTimeZone(timeZone: string): string {
  if (zonesByName.has(timeZone)) {
    return timeZone;
  }
  const capitalizedName = moment.tz.zone(timeZone)?.name ?? timeZone;
  return catalog.links[capitalizedName] ?? capitalizedName;
}

/** A fixed-offset zone has no city and is named by its offset: `GMT+8` for `Etc/GMT-8`. */
export function getTimeZoneCity(timeZone: string, language: Language): string {
  const zone = zonesByName.get(getCanonicalTimeZone(timeZone));
  return zone?.city[language] ?? formatUtcOffset(getUtcOffsetMin(0, timeZone));
}

/** "Germany" or "Eastern Time"; null for a fixed-offset zone. */
export function getTimeZoneRegion(timeZone: string, language: Language): string | null {
  const zone = zonesByName.get(getCanonicalTimeZone(timeZone));
  if (zone === undefined) {
    return null;
  }
  return REGIONS_WITH_NAMED_ZONES.includes(zone.countryCode)
    ? getGenericName(zone)[language]
    : catalog.countries[zone.countryCode][language];
}

/** Every zone of the catalog, in the alphabetical order of its city in `language`. */
export function listTimeZones(language: Language): string[] {
  return catalog.alphabeticalIndexes[language].map(index => catalog.zones[index].timeZone);
}
