import { convertCalendar } from './convertCalendar';
import { convertMarkup } from './convertMarkup';
import { convertTables } from './convertTables';
import { HAN } from './patterns';
import { unwrapLines } from './unwrapLines';

const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
const NON_BREAKING_SPACE = /[\u00a0\u2000-\u200a\u202f]/g;

/** Zero-width and direction marks, and the private-use characters that serve as masks. */
const INVISIBLE_CHARACTER =
  /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff\ue000-\uf8ff]/g;

/** `面 试 时 间` */
const LETTER_SPACED_CHINESE = new RegExp(
  `(?<![${HAN}])[${HAN}](?:[ \u3000]{1,4}[${HAN}](?![${HAN}]))+`,
  'g',
);

/** `(1/2)` before a part of a long SMS */
const SMS_PART_NUMBER = /^[(（[][1-4]\/[2-4][)）\]] ?/gm;

const EXCESS_SPACES = /(?<=[ \u3000]{4})[ \u3000]+/g;
const EXCESS_LINE_BREAKS = /\n{3,}/g;

function normalizeWhitespace(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(NON_BREAKING_SPACE, ' ')
    .replace(EXCESS_SPACES, '')
    .replace(SMS_PART_NUMBER, '')
    .replace(LETTER_SPACED_CHINESE, characters => characters.replace(/\s/g, ''))
    .split('\n')
    .map(line => line.trimEnd())
    .join('\n')
    .replace(EXCESS_LINE_BREAKS, '\n\n');
}

/** Produces the `sourceText` of the result: plain, readable, and in the script of the input. */
export function normalizeText(text: string): string {
  const plainText = convertMarkup(convertCalendar(text.replace(LINE_BREAK, '\n')));
  return unwrapLines(convertTables(normalizeWhitespace(plainText))).trim();
}
