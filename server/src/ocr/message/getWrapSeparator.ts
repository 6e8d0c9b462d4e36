import { HAN_CHARACTER } from '../recognition/reading';

/** `Date: `, `*Role:*`, `SUMMARY:`, also after a misread emoji. */
const LABEL_START = /^(?:\S{1,2} )?[*_]?(?:[A-Z][a-z]+ ?:\W|[A-Z-]{3,}[:;])/;

/** `Meeting ID:`, `面试时间:`. These also end a sentence or a word: `Designer role is:`, `议号:` */
const POSSIBLE_LABEL_START =
  /^(?:[A-Z][A-Za-z]*(?: [A-Za-z]+){0,2} ?:(?: |$)|\p{Script=Han}{2,5}(?: ?ID)? ?:)/u;

/** Prose that stops after a word: English without a label, or Chinese after a comma. */
const UNFINISHED_PROSE = /^[^:]*[a-z]$|[,。] ?\p{Script=Han}{1,2}$/u;

/** `- `, `2. `, `[岗位]`, `> ` */
const LIST_ITEM_START =
  /^(?:[-•*+] (?!\d)|[>|]|[一二三四五六七八九]、|\d[.)] |[[【][^\]】]+[\]】])/;

/** `14:00`, `20/04` */
const NUMBER_PREFIX = /^\d+[:/]\d+/;

/** `>`, left alone on its line by a long link. */
const QUOTE_MARKER = /^>+$/;

const SENTENCE_END = /[。!]$/;

/** `王丽 2027/04/15 15:02`, `Dana, [21.01.2027 18:02]` */
const CHAT_HEADER_END = /^[^\s:]+ \d{4}[/-]\d+[/-]\d+ \d+:\d\d(?::\d\d)?$|\d:\d\d(?: [AP]M)?\]$/;

/** `https://acme.zo`, `meet.google.com/abc-` */
const TRAILING_LINK = /(?:https?:|\w\.[a-z]{2,3}\/)[!-~]*$/;
const LINK_START = /^<?https?:/;

/** `kRzQe2`, `pwd=a`, `dule/a8`: a first word that is not prose. */
const LINK_REMAINDER = /^[!-~]*(?:[a-z][A-Z\d]|\d[A-Za-z]{3}|\d[A-Z]|[=&%_]|[a-z]\/)/;

/** `Please `, `(`, `16:30`, `请` */
const PROSE_START = /^(?:[A-Za-z][a-z]*,? |\(|\d\d?:\d\d|\p{Script=Han})/u;

/** `follow-`, `10:00–` */
const TRAILING_HYPHEN = /\S[-–]$/;

/** `14:00-15:00 …` after `13:00-14:00 …`: entries of a schedule or of a chat log. */
function haveSameNumberPrefix(paragraph: string, nextText: string): boolean {
  const [prefix, nextPrefix] = [paragraph, nextText].map(text =>
    NUMBER_PREFIX.exec(text)?.[0].replace(/\d+/g, '0'),
  );
  return prefix !== undefined && prefix === nextPrefix;
}

function startsParagraph(paragraph: string, nextText: string): boolean {
  return (
    [LABEL_START, LIST_ITEM_START, LINK_START].some(pattern => pattern.test(nextText)) ||
    [SENTENCE_END, CHAT_HEADER_END].some(pattern => pattern.test(paragraph)) ||
    haveSameNumberPrefix(paragraph, nextText) ||
    (POSSIBLE_LABEL_START.test(nextText) && !UNFINISHED_PROSE.test(paragraph))
  );
}

/** The separator between `paragraph` and a next line whose first word had no room after it. */
export function getWrapSeparator(paragraph: string, nextText: string, isLineFull: boolean): string {
  if (QUOTE_MARKER.test(paragraph) && LINK_START.test(nextText)) {
    return ' ';
  }
  if (startsParagraph(paragraph, nextText)) {
    return '\n';
  }
  if (TRAILING_LINK.test(paragraph)) {
    const isLinkWrapped =
      paragraph.endsWith('-') ||
      LINK_REMAINDER.test(nextText) ||
      (isLineFull && !PROSE_START.test(nextText));
    return isLinkWrapped ? '' : '\n';
  }
  const isChineseBreak = HAN_CHARACTER.test(paragraph.slice(-1) + nextText[0]);
  return isChineseBreak || TRAILING_HYPHEN.test(paragraph) ? '' : ' ';
}
