export { getCanonicalTimeZone, getTimeZoneCity, getTimeZoneRegion, listTimeZones } from './names';
export { loadTimeZoneSearchIndex, searchTimeZones } from './search';
export { formatUtcOffset } from './utcOffset';
