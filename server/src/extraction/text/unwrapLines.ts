import { casedRegex, isPrecededBy, splitTerms } from './patterns';

/** Mail clients wrap plain text at about 72 columns. */
const MIN_WRAPPED_LINE_LENGTH = 58;
const MAX_WRAPPED_LINE_LENGTH = 82;

const QUOTE_PREFIX = /^[> ]*/;
const CONTINUATION_WORDS = splitTerms('a, an, the, our, your, of, with, at, for, and, &');

/** `We would like to invite you for the` */
const UNFINISHED_CLAUSE_END = casedRegex` ${CONTINUATION_WORDS}`;
const UNPUNCTUATED_END = /[A-Za-z\d,]|[ap]\.m\./;

/** `Passcode: 1234`, `- Bring ID`, `2. Sign in`, `https://…` */
const BLOCK_START = /^(?:[A-Z][\w /]{0,24}:(?!\d)|[^\w(]|\d{1,2}[.)] |https?:|$)/;

const SENTENCE_OPENER = /^(?:Hi|Hey|Hello|Dear|I|We|You|Your|The|It|Please|Thanks?|If)\b/;

const TRAILING_URL = /(?<bracket><)?https?:\/\/[!#-;=?-~]*$/;
const URL_DELIMITER = /[-?&=%_]|\/(?:j|dm|l|meet|meetup-join)\//;

/** `4eGb.1`, `/0?context=%7b>`: the first word of a line, when it is not a word of prose. */
const URL_REMAINDER = /^(?!https?:|www\.)(?=\S*(?:[\d%=&]|[a-z][A-Z]))[\w%=&?/.~+-]+(?:>|$)/;
const BRACKETED_URL_REMAINDER = /^[^\s<>]+(?:>|$)/;

/** Returns the text that replaces the line break, or `undefined` when the break is intended. */
function getLineJoiner(paragraph: string, lastLine: string, nextLine: string): string | undefined {
  const isFullLine = lastLine.length >= MIN_WRAPPED_LINE_LENGTH;
  const lastWord = paragraph.slice(paragraph.lastIndexOf(' ') + 1);
  const trailingUrl = TRAILING_URL.exec(lastWord.slice(Math.max(0, lastWord.lastIndexOf('<'))));
  if (trailingUrl) {
    const isWrapped = trailingUrl.groups?.bracket
      ? BRACKETED_URL_REMAINDER.test(nextLine)
      : URL_REMAINDER.test(nextLine) &&
        (isFullLine || isPrecededBy(lastLine, lastLine.length, URL_DELIMITER));
    return isWrapped ? '' : undefined;
  }
  const isWrappedProse =
    isFullLine &&
    lastLine.length <= MAX_WRAPPED_LINE_LENGTH &&
    isPrecededBy(lastLine, lastLine.length, UNPUNCTUATED_END) &&
    isProse(lastLine) &&
    (/^[a-z(]/.test(nextLine) ||
      /^[a-z]/.test(lastWord) ||
      (isProse(nextLine) && !SENTENCE_OPENER.test(nextLine)));
  const isUnfinished = isPrecededBy(lastLine, lastLine.length, UNFINISHED_CLAUSE_END);
  const isSentencePart = nextLine.length >= MIN_WRAPPED_LINE_LENGTH || /\.(?: |$)/.test(nextLine);
  return (isUnfinished || (isWrappedProse && isSentencePart)) && !BLOCK_START.test(nextLine)
    ? ' '
    : undefined;
}

/** A labelled line or a chat message with its sender is complete at any length. */
function isProse(line: string): boolean {
  return !line.includes(': ') && / [a-z].* [a-z].* [a-z]/.test(line);
}

/** Joins the sentences and links that a mail client or a narrow screen broke across lines. */
export function unwrapLines(text: string): string {
  const paragraphs: string[] = [];
  let lastLine = '';
  for (const line of text.split('\n')) {
    const content = line.replace(QUOTE_PREFIX, '');
    const joiner =
      line.startsWith('>') === lastLine.startsWith('>')
        ? getLineJoiner(paragraphs.at(-1) ?? '', lastLine, content)
        : undefined;
    paragraphs.push(joiner === undefined ? line : paragraphs.pop() + joiner + content);
    lastLine = line;
  }
  return paragraphs.join('\n');
}
