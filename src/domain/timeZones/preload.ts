import moment from 'moment-timezone';
import { catalog } from './catalog';
import { loadSearchIndex } from './search';

/** Unpacking this many zones takes a few milliseconds, so frames and keystrokes run in between. */
const ZONES_PER_BATCH = 5;

let unpackedZoneCount = 0;

/**
 * Prepares everything that a search needs, most used zones first. Call it when a search field
 * appears: moment unpacks a zone on its first lookup, which would otherwise delay a keystroke.
 */
export async function preloadTimeZones(): Promise<void> {
  loadSearchIndex();
  while (unpackedZoneCount < catalog.zones.length) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const batch = catalog.zones.slice(unpackedZoneCount, unpackedZoneCount + ZONES_PER_BATCH);
    batch.forEach(({ timeZone }) => moment.tz.zone(timeZone));
    unpackedZoneCount += batch.length;
  }
}
