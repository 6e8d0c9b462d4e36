import { regex } from '../text/patterns';
import { NUMBER_WORDS, TENS_WORDS } from './temporalTerms';

const CHINESE_DIGITS = '零一二三四五六七八九';

/** `14`, `两`, `二十三` */
export const CHINESE_NUMBER =
  /\d{1,2}|[二三四五六九]?十[一二三四五六七八九]?|廿[一二三四五六七八九]?|零?[一二两三四五六七八九]/;

/** `nine`, `forty-five` */
export const ENGLISH_NUMBER = regex`${TENS_WORDS}(?:[- ]five)?|${NUMBER_WORDS}`;

function parseChineseDigits(text: string): number {
  return Number([...text].map(digit => CHINESE_DIGITS.indexOf(digit)).join(''));
}

function parseEnglishWord(word: string): number {
  return TENS_WORDS.includes(word)
    ? (TENS_WORDS.indexOf(word) + 2) * 10
    : NUMBER_WORDS.indexOf(word);
}

/** Parses digits, English words below 100, Chinese numerals below 100 and years such as 二〇二七. */
export function parseNumber(text: string): number {
  if (/^\d/.test(text)) {
    return Number(text);
  }
  if (/^[a-z]/i.test(text)) {
    const numberWords = text.toLowerCase().split(/[- ]/);
    return numberWords.reduce((sum, word) => sum + parseEnglishWord(word), 0);
  }
  const numeral = text.replace('两', '二').replace('廿', '二十').replace(/[〇○]/g, '零');
  const [tens, units] = numeral.split('十');
  return units === undefined
    ? parseChineseDigits(numeral)
    : (parseChineseDigits(tens) || 1) * 10 + parseChineseDigits(units);
}
