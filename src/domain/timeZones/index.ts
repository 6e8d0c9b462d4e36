export { getCanonicalTimeZone, getTimeZoneCity, getTimeZoneRegion, listTimeZones } from './names';
export { preloadTimeZones } from './preload';
export { searchTimeZones } from './search';
export { formatUtcOffset } from './utcOffset';
