import { regex } from '../text/patterns';
import { CLOCK_MASK } from '../text/spans';
import { DAY_PERIOD } from './clockPatterns';
import { CHINESE_NUMBER, ENGLISH_NUMBER } from './numerals';
import { RELATIVE_DAYS, WEEKDAY_NAMES } from './temporalTerms';

/** Rejects digits that are part of a longer number or code. */
const NUMBER_START = /(?<![\w$£€#+]|\d[-./])/;
const NUMBER_END = /(?!\d|[-./]\d)/;

const DATE_LABEL = /(?:\bdate|日期): ?/;
const WEEK = /周|星期|礼拜/;

/** What makes `3.15` or `15号` a date: ` 14:00`, `下午`, `(周三)` */
const TIME_CONTEXT = regex`
  [ ,]{0,2}(?:${CLOCK_MASK}|${DAY_PERIOD}|\(?${WEEK}|\([一二三四五六日明后今]|at ${CLOCK_MASK})`;

/** In order of precedence. `dateMentions.ts` interprets the named groups. */
export const DATE_PATTERNS = {
  /** `2027-03-12`, `2027.3.4`, and `116/8/26` in the Minguo calendar */
  yearFirst: regex`
    ${NUMBER_START}(?<year>20\d\d|1[12]\d)[-/.] ?(?<month>\d\d?)[-/.] ?(?<day>\d\d?)(?!\d)
    (?:T(?=${CLOCK_MASK})|日)?`,
  /** `2027年3月10日`, `五月十二日`, `民国116年8月26日` */
  chinese: regex`
    (?:(?:民国)? ?(?<year>\d{3,4}|[二〇○零一三四五六七八九]{4}) ?年 ?)?
    (?<month>${CHINESE_NUMBER}) ?月 ?(?<day>${CHINESE_NUMBER})(?: ?[日号])?`,
  /** `04.02.2027`, `6/10/27` */
  yearLast: regex`
    ${NUMBER_START}(?<first>\d\d?)[-/.](?<second>\d\d?)[-/.](?<year>20\d\d|[23]\d)${NUMBER_END}`,
  /** `12/7`; not `24/7` or `1/2 hour` */
  slashSeparated: regex`
    ${NUMBER_START}(?!24\/7|1\/2 (?:an )?h)(?<first>\d\d?)\/(?<second>\d\d?)(?![\d/])[日号]?`,
  /** `3.15下午`, `09-21 11:00`, `3.15号` */
  beforeTime: regex`
    ${NUMBER_START}(?<first>\d\d?)[-.](?<second>\d\d?)
    (?:[日号]|\.?(?=${TIME_CONTEXT})|(?<=${DATE_LABEL}[\d.-]+)${NUMBER_END})`,
  /** `下个月4号`, `本月20日` */
  relativeMonth: regex`(?<monthModifier>[本这下])个?月的? ?(?<day>${CHINESE_NUMBER}) ?[日号]`,
  /** `15号晚上`, `周三(15号)`; not the house number in `中山路15号` */
  chineseDayOfMonth: regex`
    (?<![\d路街道巷弄里段村附-])(?<day>${CHINESE_NUMBER}) ?[日号]
    (?=${TIME_CONTEXT}|\)|的面试|那天|当天|(?<=${DATE_LABEL}.{2,4}))`,
  /** `下周三`, `这个礼拜五` */
  chineseWeekday: regex`
    (?:(?<weekModifier>下下|(?<![一线])下|(?<![早晚线马])上|[本这今])个?)?${WEEK}
    (?<weekday>[一二三四五六日天]|[1-6](?![\d月.]))`,
  /** `(三)` after a date */
  bracketedWeekday: regex`(?<=[\d日号] ?)\((?<weekday>[一二三四五六日])\)`,
  /** `next Tuesday`, `Weds`, `Sat 12` */
  englishWeekday: regex`
    (?:\b(?<weekModifier>this coming|this|next|nxt|last|coming) )?
    (?<weekday>${WEEKDAY_NAMES}
    |\b(?:sat|sun)\b(?=\)|\.?,? (?:at |the |morning|[a-z]{3,9}\.? \d|[\d${CLOCK_MASK}])))
    (?:(?<!day)\.)?`,
  /** `tomorrow`, `后天`, `a week from today` */
  relativeDay: regex`
    (?<extraWeek>\b(?:a|one) week (?:from )?)?
    (?<relativeDay>${RELATIVE_DAYS.flatMap(({ terms }) => terms)})`,
  /** `the ‹following morning›`, `次日` */
  followingDay: regex`(?<followingDay>\bthe (?:following|next) (?:day|morning|afternoon)|[次翌]日|第二天)`,
  /** `明` in `明早10点` and `明晚` */
  abbreviatedDay: regex`(?<![说证注表])(?<dayPrefix>[今明听])(?=[早晚朝${CLOCK_MASK}])`,
  /** `this afternoon` */
  periodOfToday: regex`\b(?<dayPrefix>this) (?:${DAY_PERIOD}|(?=${CLOCK_MASK}))`,
  /** `in two days`, `三天后` */
  dayCount: regex`
    (?:\bin (?=\w+ days)|(?=..?天之?后))(?<dayCount>${ENGLISH_NUMBER}|${CHINESE_NUMBER})
    (?: days(?:'? time)?|天之?后)`,
  /** `next week`, `下周` */
  week: regex`(?<weekModifier>\b(?:this|next)|下下|(?<!一)下|本|这)(?: week\b|个?${WEEK})`,
  /** `the 15th`, `Weds 15th`; not `the 3rd floor` */
  ordinalDay: regex`
    (?<=\bthe |\bon |${WEEKDAY_NAMES},? \(?)(?<day>\d\d?)(?:st|nd|rd|th)
    (?= ?[^a-z ]| ?$| (?:at|from|or|is|around|instead|between|for|works|and|${WEEKDAY_NAMES})\b)`,
};
