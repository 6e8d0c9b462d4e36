import catalogJson from './catalogData.json';
import type { CatalogZone, LocalizedText, TimeZoneCatalog } from './types';

export const catalog: TimeZoneCatalog = catalogJson;

export function getGenericName(zone: CatalogZone): LocalizedText {
  return { en: zone.genericName, zh: catalog.chineseGenericNames[zone.genericName] };
}
