import moment from 'moment-timezone';
import type { SourceSpan } from '../../../../../contract';
import {
  casedRegex,
  findMatches,
  HAN,
  isFollowedBy,
  LETTER,
  matchesEntirely,
  regex,
  type PatternMatch,
} from '../../text/patterns';
import {
  CLOCK_MASK,
  createSpan,
  DATE_MASK,
  joinSpans,
  mergeConsecutive,
  removeOverlaps,
  sliceBetween,
} from '../../text/spans';
import { getZoneByName, getZonesByAbbreviation, ZONE_ABBREVIATIONS } from './zoneNames';

export interface ZoneMention {
  span: SourceSpan;
  /** Several for an ambiguous abbreviation, and none for a bare offset. */
  zones: string[];
  offsetMin?: number;
  /** The mention names a city or country, which is more specific than `Mountain Time` or `MST`. */
  isLocation?: boolean;
}

/** `America/New_York` */
const IANA_NAME = /\b[A-Z][A-Za-z]{1,10}(?:\/[A-Z][A-Za-z_]{1,20}){1,2}/;

/** `GMT+8`, `UTC-05:00` */
const NAMED_OFFSET = regex`
  \b(?:gmt|utc) ?(?<sign>[-+]) ?(?<hours>1[0-4]|0?\d)(?:[:.]?(?<minutes>00|30|45))?(?!\d)`;

/** `+08:00` directly after a time */
const BARE_OFFSET = regex`
  (?<=${CLOCK_MASK} ?\(?)(?<sign>[-+])(?<hours>1[0-4]|0\d):?(?<minutes>00|30|45)(?!\d)`;

/** `东八区` */
const CHINESE_OFFSET = /东[八8]区/;

/** `All times are in`, `(both` */
const ALL_TIMES = regex`
  \btimes(?: are| shown| listed| below){0,3}(?: in)?(?! (?:are|shown|listed|below|in)\b)
  |(?:[,(.] ?|^)(?:all|both)(?: in)?(?! in\b| times)`;

/** Where a zone is expected: after a time, an offset, `Time zone:` or `All times are`. */
const ZONE_POSITION = regex`
  (?:${CLOCK_MASK}|(?:gmt|utc) ?[-+][\d:]{1,5}[),]?|(?:time ?zone(?: is)?|时区):?\s?|${ALL_TIMES})
  [ \t]{0,2}[(\[]?`;

/** `2pm est`, `Time (IST)` */
const POSITIONED_ABBREVIATION = regex`
  (?=${ZONE_ABBREVIATIONS})
  (?<=${ZONE_POSITION}|${CLOCK_MASK}(?:,| -| sharp| US) |${DATE_MASK},? \(?|(?:time|slots|时间) ?\(
  |\ball (?:in )?)[a-z]+`;

/** `CEST` anywhere. Shorter abbreviations and those that spell words need a time beside them. */
const STANDALONE_ABBREVIATION = casedRegex`
  \b(?:[ECMP][SD]T|CES?T|A[ECW][SD]T|NZ[SD]T|UTC|GMT|BST|IST|SGT|HKT|JST)\b|(?<=\()[ECMP]T(?=\))`;

/** `Pacific Standard Time`, `Zurich time`; `name` also holds up to two words before the name. */
const ENGLISH_NAMED_TIME = regex`
  (?= time\b)(?<=(?<![${LETTER}])
  (?<name>(?:[${LETTER}.]{1,20} ){0,2}(?!(?:standard|daylight|summer|local|savings?) )[${LETTER}]{2,20})
  (?<qualifier>(?: (?:standard|daylight|summer|local|savings?)){0,2})) time
  (?: ?\(US (?:&|and) Canada\))?`;

/** `北京时间`, `美国东部夏令时间` */
const CHINESE_NAMED_TIME = regex`
  (?=时间|(?<=令)时)(?<=(?<name>[${HAN}]{2,7})(?<!标准|[夏冬]令|[当本]地)
  (?<qualifier>标准|[夏冬]令|[当本]地|))时间?`;

/** `‹美东›3月2日晚8点` */
const CHINESE_US_REGION = regex`美[东西中](?= ?[${DATE_MASK}${CLOCK_MASK}])`;

/** `9am New York`, `(GMT+03:00) Athens`, `Mountain Time - Denver`, `6pm your time in Berlin` */
const POSITIONED_LOCATION = regex`
  (?<![${LETTER}${HAN}])(?=[${LETTER}${HAN}])
  (?<=${ZONE_POSITION}|(?: time|时间)(?: - | ?\()|${CLOCK_MASK} (?:your|my|our|local) time in[ ]
  |\((?=(?:eastern|central|mountain|pacific)\)))
  (?!(?:all|both) )(?:[${LETTER}]{2,20}(?: [${LETTER}]{2,20}){0,2}|[${HAN}]{2,6}(?![${HAN}]))`;

/** `2pm London Road`, `10:00 Berlin office`: the location is not a zone. */
const LOCATION_NAME_CONTINUATION =
  /(?: (?!Join|Meeting|Standard|Daylight)[A-Z][a-z]| (?:office|branch|store|campus|site))/;

/** Between the parts of `(GMT+08:00) China Standard Time - Beijing` */
const ZONE_PART_GAP = /[ ,()/-]{1,4}/;

function parseOffset({ span, groups }: PatternMatch): ZoneMention {
  const magnitudeMin = Number(groups.hours) * 60 + Number(groups.minutes ?? 0);
  return { span, zones: [], offsetMin: groups.sign === '-' ? -magnitudeMin : magnitudeMin };
}

function parseAbbreviation({ value, span }: PatternMatch): ZoneMention {
  return { span, zones: getZonesByAbbreviation(value) };
}

/** Takes the longest known name that ends where `groups.name` ends. */
function parseNamedTime({ span, groups }: PatternMatch, separator: string): ZoneMention[] {
  const { name = '', qualifier = '' } = groups;
  const nameParts = name.split(separator);
  return nameParts
    .map((_, partIndex) => nameParts.slice(partIndex).join(separator))
    .flatMap(suffix => {
      const zone = getZoneByName(suffix);
      const startIndex = span.startIndex - qualifier.length - suffix.length;
      return zone ? { span: { ...span, startIndex }, zones: [zone] } : [];
    });
}

/** Takes the longest known name that starts where the match starts. */
function parseLocation(text: string, { value, span }: PatternMatch): ZoneMention[] {
  const nameParts = value.split(' ');
  return nameParts
    .map((_, partIndex) => nameParts.slice(0, nameParts.length - partIndex).join(' '))
    .flatMap(prefix => {
      const zone = getZoneByName(prefix);
      const nameSpan = createSpan(span.startIndex, prefix.length);
      return zone && !isFollowedBy(text, nameSpan.endIndex, LOCATION_NAME_CONTINUATION)
        ? { span: nameSpan, zones: [zone], isLocation: true }
        : [];
    });
}

function mergeMentions(first: ZoneMention, second: ZoneMention): ZoneMention {
  const isSecondMoreSpecific =
    second.zones.length > 0 &&
    (first.zones.length !== 1 || (second.isLocation && !first.isLocation));
  return {
    ...(isSecondMoreSpecific ? second : first),
    span: joinSpans(first.span, second.span),
    offsetMin: first.offsetMin ?? second.offsetMin,
  };
}

/** `text` has its dates and clock times masked. */
export function findZoneMentions(text: string): ZoneMention[] {
  const zoneParts = removeOverlaps<ZoneMention>([
    ...findMatches(IANA_NAME, text)
      .filter(({ value }) => moment.tz.zone(value))
      .map(({ value, span }) => ({ span, zones: [value], isLocation: true })),
    ...findMatches(NAMED_OFFSET, text).map(parseOffset),
    ...findMatches(BARE_OFFSET, text).map(parseOffset),
    ...findMatches(CHINESE_OFFSET, text).map(({ span }) => ({ span, zones: ['Asia/Shanghai'] })),
    ...findMatches(ENGLISH_NAMED_TIME, text).flatMap(match => parseNamedTime(match, ' ')),
    ...findMatches(CHINESE_NAMED_TIME, text).flatMap(match => parseNamedTime(match, '')),
    ...findMatches(POSITIONED_LOCATION, text).flatMap(match => parseLocation(text, match)),
    ...findMatches(CHINESE_US_REGION, text).flatMap(match => parseLocation(text, match)),
    ...findMatches(POSITIONED_ABBREVIATION, text).map(parseAbbreviation),
    ...findMatches(STANDALONE_ABBREVIATION, text).map(parseAbbreviation),
  ]);
  return mergeConsecutive(
    zoneParts,
    (first, second) => matchesEntirely(sliceBetween(text, first.span, second.span), ZONE_PART_GAP),
    mergeMentions,
  );
}
