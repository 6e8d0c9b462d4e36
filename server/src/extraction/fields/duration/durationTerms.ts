import { splitTerms } from '../../text/patterns';

export const LENGTH_VERBS = splitTerms(`
  last, lasts, take, takes, run, runs, allow, plan, planned, set aside, block, budget, expect, book,
  books, booked, 预计, 大概, 大约, 预留, 约, 聊
`);

export const TERMS_AFTER_LENGTH = splitTerms(`
  call, meeting, session, slot, tops, in all, total, on, over, via, 左右, 就够
`);

/** These make an interval an offset, a journey or a rate: `10 minutes ‹early›`. */
export const TERMS_AFTER_OTHER_INTERVAL = splitTerms(`
  early, earlier, before, beforehand, prior, ahead, late, later, after, ago, behind, in advance,
  notice, away, apart, from, walk, drive, read, break, shift, shifts, a week, per, a day, 前, 后,
  内, 之前, 之后, 之内, 以前, 以后, 以内, 车程, 路程
`);

export const TERMS_BEFORE_OTHER_INTERVAL = splitTerms(`
  within, in, after, first, by, every, back, 提前, 提早, 迟到, 超过, 前, 后, 晚, 走, 每, 午休
`);
