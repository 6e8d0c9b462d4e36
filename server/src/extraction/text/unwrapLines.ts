import { casedRegex, isPrecededBy, splitTerms } from './patterns';

const QUOTE_PREFIX = /^[> ]*/;

/** Plain-text mail is wrapped at about 72 columns, and a phone screen at about 40. */
const MIN_WRAP_WIDTH = 30;
const MAX_WRAP_WIDTH = 100;
const MIN_FULL_LINE_SHARE = 0.85;
const MIN_WRAPPED_URL_LINE_LENGTH = 58;

/** `We would like to invite you for the` */
const UNFINISHED_CLAUSE_END = casedRegex`
  [ ]${splitTerms('a, an, the, our, your, of, with, at, for, and, &')}`;
const UNPUNCTUATED_END = /[A-Za-z\d,]|[ap]\.m\./;

/** Together, these mark consecutive items of a list of times. */
const TIME_AT_END = /\d ?(?:[ap]m)?$/;
const DIGIT_NEAR_START = /^[A-Z].{0,18}\d/;

/** Three lower-case words, and no label or sender name before them */
const PROSE = /^(?!.{0,30}: ).* [a-z].* [a-z].* [a-z]/;

/** `Passcode: 1234`, `- Bring ID`, `2. Sign in`, `https://…`, `Dear Sam` */
const BLOCK_START =
  /^(?:[A-Z][\w /]{0,24}:(?!\d)|[^\w(]|\d{1,2}[.)] |https?:|(?:Hi|Hey|Hello|Dear)\b|$)/;

const TRAILING_URL = /(?<bracket><)?https?:\/\/[!#-;=?-~]*$/;
const URL_DELIMITER = /[-?&=%_]|\/(?:j|dm|l|meet|meetup-join)\//;

/** `4eGb.1`, `/0?context=%7b>`: the first word of a line, when it is not a word of prose. */
const URL_REMAINDER = /^(?!https?:|www\.)(?=\S*(?:[\d%=&]|[a-z][A-Z]))[\w%=&?/.~+-]+(?:>|$)/;
const BRACKETED_URL_REMAINDER = /^[^\s<>]+(?:>|$)/;

/** A wrapped line of prose stops in mid-sentence because the next word would not fit. */
function isFullLine(line: string, nextLine: string, wrapWidth: number): boolean {
  const [nextWord] = nextLine.split(' ', 1);
  return (
    line.length <= wrapWidth &&
    line.length + nextWord.length >= wrapWidth * MIN_FULL_LINE_SHARE &&
    isPrecededBy(line, line.length, UNPUNCTUATED_END) &&
    PROSE.test(line) &&
    !(TIME_AT_END.test(line) && DIGIT_NEAR_START.test(nextLine)) &&
    !BLOCK_START.test(nextLine)
  );
}

/** Returns the width at which a paragraph is wrapped, or 0 when its line breaks are intended. */
function findWrapWidth(lines: string[]): number {
  const proseLines = lines.filter(line => !line.includes('://'));
  const width = Math.max(...proseLines.map(line => line.length));
  // Chat messages are short unpunctuated lines too, but they lack sentence ends.
  const hasSentenceEnd = proseLines.some(line => /[\w)][.:](?: [A-Z]|$)/.test(line));
  return hasSentenceEnd && width >= MIN_WRAP_WIDTH && width <= MAX_WRAP_WIDTH ? width : 0;
}

function continuesUrl(joinedText: string, lastLine: string, nextLine: string): boolean {
  const lastWord = joinedText.slice(joinedText.lastIndexOf(' ') + 1);
  const trailingUrl = TRAILING_URL.exec(lastWord.slice(Math.max(0, lastWord.lastIndexOf('<'))));
  if (trailingUrl?.groups?.bracket) {
    return BRACKETED_URL_REMAINDER.test(nextLine);
  }
  const isCutOff =
    lastLine.length >= MIN_WRAPPED_URL_LINE_LENGTH ||
    isPrecededBy(lastLine, lastLine.length, URL_DELIMITER);
  return trailingUrl !== null && isCutOff && URL_REMAINDER.test(nextLine);
}

function unwrapParagraph(paragraph: string): string {
  const [firstLine, ...laterLines] = paragraph.split('\n');
  const wrapWidth = findWrapWidth([firstLine, ...laterLines]);
  const joinedLines = [firstLine];
  let lastLine = firstLine;
  for (const line of laterLines) {
    const content = line.replace(QUOTE_PREFIX, '');
    const lastIndex = joinedLines.length - 1;
    const continuesSentence =
      line.startsWith('>') === lastLine.startsWith('>') &&
      !lastLine.includes('://') &&
      (isFullLine(lastLine, content, wrapWidth) ||
        (isPrecededBy(lastLine, lastLine.length, UNFINISHED_CLAUSE_END) &&
          !BLOCK_START.test(content)));
    if (continuesUrl(joinedLines[lastIndex], lastLine, content)) {
      joinedLines[lastIndex] += content;
    } else if (continuesSentence) {
      joinedLines[lastIndex] += ` ${content}`;
    } else {
      joinedLines.push(line);
    }
    lastLine = line;
  }
  return joinedLines.join('\n');
}

/** Joins the sentences and links that a mail client or a narrow screen broke across lines. */
export function unwrapLines(text: string): string {
  return text
    .split(/(\n>*\n)/)
    .map(unwrapParagraph)
    .join('');
}
