import type { Language } from '../language';

export type LocalizedText = Record<Language, string>;

export interface CatalogZone {
  /** The current IANA name. */
  timeZone: string;
  city: LocalizedText;
  countryCode: string;
  /** The English name that holds all year, such as "Eastern Time". */
  genericName: string;
  /** The winter and summer offsets, in minutes east of UTC. */
  offsetsMin: number[];
  /** Abbreviations, nicknames and former names. */
  keywords: string[];
  /** Each city's English name, followed by its Chinese name where one is listed. */
  otherCities: string[][];
}

/** The format of catalogData.json, which `npm run generate:time-zones` writes. */
export interface TimeZoneCatalog {
  credit: string;
  /** The most used zones come first. */
  zones: CatalogZone[];
  /** Indexes into `zones`, ordered by city. Chinese is ordered by pinyin. */
  alphabeticalIndexes: Record<Language, number[]>;
  countries: Record<string, LocalizedText>;
  chineseGenericNames: Record<string, string>;
  /** Maps a former or alternative name to the current one: `Asia/Calcutta` to `Asia/Kolkata`. */
  links: Record<string, string>;
}
