import { foldText } from '../../extraction/text/foldText';
import { isLabel } from '../../extraction/text/labels';
import { HAN_CHARACTER } from '../recognition/reading';
import { areSeparateNames } from './areSeparateNames';

/** `Date: `, `*Meeting ID:*`, `SUMMARY;`, `面试时间:`. Also the end of a sentence: `role is:` */
const POSSIBLE_LABEL_START =
  /^[*_]*(?<label>[A-Z][A-Za-z-]*(?: [A-Za-z]+){0,2}(?= *:(?:\W|$))|[A-Z-]{3,}(?=[:;])|\p{Script=Han}{1,5}(?: ?ID)?(?= ?:))/u;

/** Prose that stops after a word: English without a label, or Chinese after a comma. */
const UNFINISHED_PROSE = /^(?:[^:]|\d:\d)*[A-Za-z]$|[,。][^:]*\p{Script=Han}$/u;

/** `- `, `2. `, `[岗位]`, `> `, `+1 312`. A bar before a lower-case word is a misread `I`. */
const LIST_ITEM_START =
  /^(?:[-*+] (?!\d)|-\*|[>•]|\|(?! [a-z])|\+\d[\d ]{6}|[一二三四五六七八九]、|[\dA-Da-d][.)] |[[【][^\]】]+[\]】])/;

/** `23/03/2027, 5:10 pm - Wei` */
const CHAT_ENTRY_START = /^\d+\/\d+\/\d+, \d+:\d\d(?: [ap]m)? - \D/;

/** `14:00`, `20/04` */
const NUMBER_PREFIX = /^\d+[:/]\d+/;

const SENTENCE_END = /[。!]$/;

/** `王丽 2027/04/15 15:02`, `Dana  9:40 AM`, `Dana — Today at 21:47`, `Dana, [21.01.2027 18:02]` */
const CHAT_HEADER_END =
  /(?:^[^\s:]+ (?:\d{4}[/-])?\d+[/-]\d+|^[^\d:]+ |[-—] (?:Today|Yesterday) at) \d+:\d\d(?::\d\d| [AP]M)?$|\d:\d\d(?: [AP]M)?\]:?$/;

/** `https://acme.zo`, `meet.google.com/abc-`; not `Node.js/React` */
const TRAILING_LINK = /(?:https?:|\w\.(?!js\/)[a-z]{2,3}\/)[!-~]*$/;
const LINK_START = /^<?(?:https?:|(?:meet|teams|vc)\.\w+\.\w+\/)/;

/** `kRzQe2`, `pwd=a`, `dule/a8`, `5773?`: a first word that is not prose. */
const LINK_REMAINDER = /^[!-~]*(?:[a-z][A-Z\d]|\d[A-Za-z]{3}|\d[A-Z]|[=&%_]|[a-z]\/)|^\d+\??$/;

/** `Please `, `Thanks!`, `(`, `16:30`, `请` */
const PROSE_START = /^(?:[A-Za-z][a-z]*,? |[A-Z][a-z]+[,!.]$|\(|\d\d?:\d\d|\p{Script=Han})/u;

/** `follow-`, `10:00–` */
const TRAILING_HYPHEN = /\S[-–]$/;

/** `14:00-15:00 …` after `13:00-14:00 …`: entries of a schedule or of a chat log. */
function haveSameNumberPrefix(paragraph: string, nextText: string): boolean {
  const [prefix, nextPrefix] = [paragraph, nextText].map(text =>
    NUMBER_PREFIX.exec(text)?.[0].replace(/\d+/g, '0'),
  );
  return prefix !== undefined && prefix === nextPrefix;
}

function startsWithLabel(paragraph: string, nextText: string): boolean {
  const label = POSSIBLE_LABEL_START.exec(nextText)?.groups?.label;
  if (!label) {
    return false;
  }
  const isLabelWrapped = [1, 2, 3].some(length =>
    isLabel(foldText(paragraph.slice(-length) + label)),
  );
  return !isLabelWrapped && (isLabel(foldText(label)) || !UNFINISHED_PROSE.test(paragraph));
}

function startsParagraph(paragraph: string, nextText: string): boolean {
  return (
    [CHAT_ENTRY_START, LIST_ITEM_START, LINK_START].some(pattern => pattern.test(nextText)) ||
    [SENTENCE_END, CHAT_HEADER_END].some(pattern => pattern.test(paragraph)) ||
    haveSameNumberPrefix(paragraph, nextText) ||
    startsWithLabel(paragraph, nextText) ||
    areSeparateNames(paragraph, nextText)
  );
}

/** The separator between `paragraph` and a next line whose first word had no room after it. */
export function getWrapSeparator(paragraph: string, nextText: string, isLineFull: boolean): string {
  if (paragraph.startsWith('>') && LINK_START.test(nextText)) {
    return ' ';
  }
  if (startsParagraph(paragraph, nextText)) {
    return '\n';
  }
  if (TRAILING_LINK.test(paragraph)) {
    const isLinkWrapped =
      /[-?]$/.test(paragraph) ||
      LINK_REMAINDER.test(nextText) ||
      (isLineFull && !PROSE_START.test(nextText));
    return isLinkWrapped ? '' : '\n';
  }
  const isChineseBreak = HAN_CHARACTER.test(paragraph.slice(-1) + nextText[0]);
  return isChineseBreak || TRAILING_HYPHEN.test(paragraph) ? '' : ' ';
}
