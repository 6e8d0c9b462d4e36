import { splitTerms } from '../text/patterns';

export const MONTH_NAMES = splitTerms(`
  january, february, march, april, may, june, july, august, september, october, november, december,
  jan, feb, mar, apr, jun, jul, aug, sep, sept, oct, nov, dec
`);

/** From Monday. Every English weekday name starts with one of these. */
export const WEEKDAY_PREFIXES = splitTerms('mon, tue, wed, thu, fri, sat, sun');

/** Omits `sat` and `sun`, which are also common words. */
export const WEEKDAY_NAMES = splitTerms(`
  monday, tuesday, wednesday, thursday, friday, saturday, sunday,
  mon, tue, tues, wed, weds, thu, thur, thurs, fri
`);

export const RELATIVE_DAYS = [
  { dayOffset: -2, terms: splitTerms('前天') },
  { dayOffset: -1, terms: splitTerms('yesterday, 昨天, 昨日, 寻日, 琴日') },
  { dayOffset: 0, terms: splitTerms('today, tonight, tonite, 2day, tdy, 今天, 今日, 今儿') },
  {
    dayOffset: 1,
    terms: splitTerms(`
      tomorrow, tomorow, tommorow, tommorrow, tmrw, tmr, tmw, tmrow, tomoz, tomo, tomoro, 2moro,
      2morrow, 明天, 明日, 明儿, 明儿个, 听日
    `),
  },
  {
    dayOffset: 2,
    terms: splitTerms('day after tomorrow, day after tmrw, day after tmr, 后天, 后日'),
  },
  { dayOffset: 3, terms: splitTerms('大后天, 大后日') },
];

/** Indexed by value. */
export const NUMBER_WORDS = splitTerms(`
  zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
  fourteen, fifteen, sixteen, seventeen, eighteen, nineteen
`);

/** From twenty. */
export const TENS_WORDS = splitTerms(
  'twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety',
);

export const MORNING_TERMS = splitTerms(`
  morning, 上午, 早上, 早晨, 清晨, 凌晨, 上昼, 朝早, 一早, 早, 朝
`);

export const MIDDAY_TERMS = splitTerms('noon, midday, lunchtime, 中午, 正午, 午间');

export const AFTER_MIDDAY_TERMS = splitTerms(`
  afternoon, arvo, evening, night, tonight, tonite, 下午, 午后, 下昼, 晏昼, 傍晚, 晚上, 晚间, 夜晚, 夜里, 晚
`);

/** A number between one of these and one of the next list can be an hour: `at 9 on Monday`. */
export const WORDS_BEFORE_BARE_HOUR = splitTerms(`
  at, @, around, about, say, for, do, make it, from, to, till, until, between, or, tomorrow, today,
  tmrw, tmr
`);

export const WORDS_AFTER_BARE_HOUR = splitTerms(`
  on, this, that, next, today, tomorrow, tmrw, tmr, tonight, then, if, or, and, but, so, it, works,
  work, sharp, instead, ok, okay, is, at, with, for, please, pls, suit, suits, in, via, over, to,
  till, until, would, will, should, can, i, we, you, u, good, fine, sounds, alright, yeah, ask,
  bring, rather, not, about, here, there, as, thanks, eastern, central, mountain, pacific, et, ct,
  mt, pt, est, cst, mst, pst, edt, cdt, mdt, pdt
`);
