import {
  DEPARTMENT_WORDS,
  GENERIC_NAME_WORDS,
  LEGAL_SUFFIXES,
  ORGANIZATION_WORDS,
} from '../../extraction/fields/company/englishCompanyTerms';
import { ENGLISH_TITLE_HEAD } from '../../extraction/fields/position/jobTitles';
import { isGivenName } from '../../extraction/phrases/dictionaries';
import { matchesEntirely, regex } from '../../extraction/text/patterns';

/** `Dana Lee | Head of Talent`: one line of capitalized words and connectors. */
const NAME_LINE =
  /^(?=.{1,50}$)(?:(?:\(?[\p{Lu}\d][^\s:]*|of|and|at|for|[-–&|·/]) +)+(?<lastWord>\p{Lu}\p{L}*)\.?$/u;

/** A title that wraps seldom leaves more than one word for its second line. */
const NAME_START = /^(?<firstWord>[\p{Lu}\d][^\s,]*),? [\p{Lu}\d&|·-]/u;

/** `Ltd`, `Robotics`, `Manager` */
const HEAD_WORD = regex`${LEGAL_SUFFIXES}|${ORGANIZATION_WORDS}|${ENGLISH_TITLE_HEAD}`;
const FINAL_WORD = regex`${HEAD_WORD}|${DEPARTMENT_WORDS}|${GENERIC_NAME_WORDS}`;

/** Whether two full lines hold separate names, as a job title above a company in a signature. */
export function areSeparateNames(line: string, nextLine: string): boolean {
  const lastWord = NAME_LINE.exec(line)?.groups?.lastWord;
  const firstWord = NAME_START.exec(nextLine)?.groups?.firstWord;
  if (!lastWord || !firstWord || matchesEntirely(firstWord, HEAD_WORD)) {
    return false;
  }
  return matchesEntirely(lastWord, FINAL_WORD) || isGivenName(line.split(' ').at(-2) ?? '');
}
