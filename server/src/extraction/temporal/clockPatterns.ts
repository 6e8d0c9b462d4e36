import { STREET_TYPES } from '../fields/location/addressTerms';
import { HAN, regex } from '../text/patterns';
import { CHINESE_NUMBER, ENGLISH_NUMBER } from './numerals';
import {
  AFTER_MIDDAY_TERMS,
  MIDDAY_TERMS,
  MONTH_NAMES,
  MORNING_TERMS,
  NUMBER_WORDS,
  WEEKDAY_NAMES,
  WORDS_AFTER_BARE_HOUR,
  WORDS_BEFORE_BARE_HOUR,
} from './temporalTerms';

export const DAY_PERIOD = regex`${[...MORNING_TERMS, ...MIDDAY_TERMS, ...AFTER_MIDDAY_TERMS]}`;

/** `pm`, `a.m.`, `in the morning`, `下午` */
const MERIDIEM = regex`
  [ap]\. ?m\b\.?|[ap]m(?![a-z])|(?<=\d)[ap](?![a-z\d])(?! [a-z]+ (?:st|street|rd|road)\b)
  |in the ${DAY_PERIOD}|noon\b|[上下]午(?! ?[\d一二两三四五六七八九十])`;

/** `3/12 ‹PM›7:00`, as written in Taiwan; not the end of `6 PM` */
const LEADING_MERIDIEM = /\b[ap]m(?<!(?<![\d/])\d\d? ?[ap]m)(?= ?\d\d?:)/;

const LEADING_PERIOD = regex`(?:(?<![最提])(?<period>${DAY_PERIOD}|${LEADING_MERIDIEM})(?: at|的)? ?)?`;
const TRAILING_MERIDIEM = regex`(?: ?(?<meridiem>${MERIDIEM}))?`;

/** Rejects digits that continue a number, a price, a code or a UTC offset. */
const NUMBER_START = regex`(?<![\d$£€¥₹#+]|\d[.:]|(?:gmt|utc) ?[-+] ?|\dT[\d:]{5,8}-)`;

const HOUR = /2[0-4]|[01]?\d/;
const HOUR_OF_12 = /1[0-2]|0?[1-9]/;
const MINUTE = /[0-5]\d/;
const SPOKEN_HOUR = regex`\b${HOUR_OF_12}(?!\d)|${NUMBER_WORDS.slice(1, 13)}`;
const HOUR_UNIT = / ?(?:hrs?|hours|h|uhr)\b/;

/** `an hour` after `12.50`: the number is a quantity. */
const QUANTITY_UNIT = regex` ?(?:[%k万千元]|\/ ?h|ph\b|p\/h|per\b|an hour|million|years?|miles?)`;

/** `March ` before a day of the month, unless the day came first. */
const DAY_OF_MONTH_PREFIX = regex`(?<!\d(?:st|nd|rd|th)? (?:of )?)${MONTH_NAMES}\.? |[/-]|round |option `;

const AFTER_TIME_PREPOSITION = regex`(?<=(?:\bat|@|\btime:|\d[日号]|${WEEKDAY_NAMES}) )`;

/** `1200 Market Street` */
const HOUSE_NUMBER = regex`\d{4}(?: [\w.]{1,20}){1,3} ${STREET_TYPES}`;

/** `EST`, `Eastern` */
const ZONE_WORD = /(?:[a-z]{1,2}[sd]?t|utc|eastern|pacific|local)\b(?! (?:ave|av|st|rd|road|hwy))/;

/** Either end of `1300-1500` */
const MILITARY_TIME = /(?:[01]\d|2[0-3])[0-5][05]\b/;
const MILITARY_RANGE_PART = regex`
  (?<![\d-] ?)(?=${MILITARY_TIME}-${MILITARY_TIME}(?!-))|(?<=(?<![\d-] ?)${MILITARY_TIME}-)`;

interface ClockPattern {
  pattern: RegExp;
  /** The match may also be a count or an idiom, so it is a time only beside a date. */
  needsDate?: boolean;
}

/** In order of precedence. `clockTimes.ts` interprets the named groups. */
export const CLOCK_PATTERNS: Record<string, ClockPattern> = {
  /** `下午2:30`, `10:15 a.m.`, `19:00:00` */
  colonSeparated: {
    pattern: regex`
      ${LEADING_PERIOD}${NUMBER_START}(?<hour>${HOUR})(?::| : |: (?=[0-5][05]))(?<minute>${MINUTE})
      (?::\d\d)?(?!\d)${TRAILING_MERIDIEM}(?:${HOUR_UNIT}|[点分时](?![${HAN}]))?`,
  },
  /** `下午2.30` */
  chineseDotSeparated: {
    pattern: regex`(?<period>${DAY_PERIOD}) ?(?<hour>${HOUR})\.(?<minute>${MINUTE})(?!\d)`,
  },
  /** `14.30`, `7.15am`, `11h15`; not the date in `3.15下午` or `8.20 19:00` */
  dotSeparated: {
    pattern: regex`
      ${NUMBER_START}\b(?<hour>${HOUR})[.h](?<minute>[0-5][05]|59|${MINUTE}(?= ?[ap]m))
      (?!\d|\.\d|\.?,? \d\d?:|${QUANTITY_UNIT}|(?<!(?:[日号)]|周.) ?[\d.]+) ?\(?[${HAN}])
      ${TRAILING_MERIDIEM}${HOUR_UNIT}?(?![a-hj-z])`,
  },
  /** `half past two`, `quarter to 3`, `half ten` */
  spokenFraction: {
    pattern: regex`
      \b(?<fraction>half|quarter|(?:five|ten|twenty(?:[- ]five)?)(?= past))[- ]
      (?:(?<direction>past|after|to|till?)[- ])?(?<hour>${SPOKEN_HOUR})${TRAILING_MERIDIEM}`,
  },
  /** `9am`, `630pm`, `10 in the morning` */
  withMeridiem: {
    pattern: regex`
      ${NUMBER_START}\b(?<hour>${HOUR_OF_12})(?:(?:[ ,](?=15|30|45))?(?<minute>${MINUTE}))?
      (?!a\b(?!\.m)) ?(?<meridiem>(?![上下]|${LEADING_MERIDIEM})${MERIDIEM})`,
  },
  /** `ten o'clock`, `two thirty pm`, `nine in the morning` */
  spoken: {
    pattern: regex`
      (?<hour>${SPOKEN_HOUR})(?=[- ](?:fifteen|thirty|forty)| ?o'? ?clock| ${MERIDIEM})(?! [上下])
      (?:[- ](?<minute>${ENGLISH_NUMBER})(?![- ](?:five[- ])?min)| ?o'? ?clock|(?= ${MERIDIEM}))
      ${TRAILING_MERIDIEM}`,
  },
  /** `1530 hrs`, `at 0900` */
  military: {
    pattern: regex`
      ${NUMBER_START}\b(?:(?=\d{4}${HOUR_UNIT})|${AFTER_TIME_PREPOSITION}(?!${HOUSE_NUMBER})
      |(?=\d{4} ${ZONE_WORD})|${MILITARY_RANGE_PART})
      (?<hour>[01]\d|2[0-3])(?<minute>[0-5][05])(?!\d|-(?!${MILITARY_TIME}))${HOUR_UNIT}?`,
  },
  /** `14h`, `14 Uhr` */
  continental: { pattern: regex`${NUMBER_START}\b(?<hour>1\d|0?9)(?:h| uhr)\b`, needsDate: true },
  /** `下午两点半`, `8时30分`, `十点一刻`; not `晚一点` (a little later) */
  chinese: {
    pattern: regex`
      (?![早晚]一点)${LEADING_PERIOD}(?<![\d十第])
      (?:(?<=[午昼晨上晚早朝] ?)(?<![早晚](?=一))|(?![一两二三][点时][^半钟\d一二三四五十]))
      (?<hour>${CHINESE_NUMBER}) ?[点时](?![间段区长点])(?:[钟整正]|
      [ ]?(?<minute>半|[一三]刻|\d\d(?![\d点:月号])|\d(?=分)
      |[二三四五]?十[一二三四五六七八九]?(?!点)|零[一二三四五六七八九])分?)?`,
  },
  /** `三点` */
  chineseAmbiguous: { pattern: regex`(?<![早晚])(?<hour>[一两二三])点(?!点)`, needsDate: true },
  /** `noon` */
  noon: { pattern: regex`\b(?<period>noon|midday)\b` },
  /** The first number of `2-3pm`, `10 or 11am` and `下午2-4点` */
  rangeStart: {
    pattern: regex`
      ${LEADING_PERIOD}${NUMBER_START}(?=\d)(?<!${DAY_OF_MONTH_PREFIX})\b(?<hour>${HOUR})
      (?=(?: ?[-~到至] ?| (?:to|or|and|until|till?) )${HOUR}(?:[:.]${MINUTE}| ?${MERIDIEM}|[点时]))`,
  },
  /** `at 9`, `thurs 2?`, `11ish` */
  bareHour: {
    pattern: regex`
      \b(?:(?<=(?:${WORDS_BEFORE_BARE_HOUR}|${WEEKDAY_NAMES}) |@)|(?=\d\d?-?ish))(?<hour>${SPOKEN_HOUR})
      (?!,? (?:at |from |@ ?)?\d\d?(?:[:.]\d|[ap]m)|\ntime)
      (?:-?ish|(?=[,.!?)](?!\d)| ?$| - |-\d\d?(?![-\d])| ${WORDS_AFTER_BARE_HOUR}| ${WEEKDAY_NAMES}))`,
    needsDate: true,
  },
};
