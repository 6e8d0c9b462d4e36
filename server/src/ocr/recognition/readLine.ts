import { cropImage } from '../image/cropText';
import type { GrayImage } from '../image/geometry';
import type { Language, LineReader, Reading, Word } from './createLineReader';

export type LineReaders = Record<Language, LineReader>;

export const HAN_CHARACTER = /\p{Script=Han}/u;

/** The English model rarely gives Chinese text a confidence above this. */
const MIN_CERTAIN_CONFIDENCE = 80;
const MIN_HAN_CONFIDENCE = 70;

/** `https://a.cn/Kd82xQ`, `Rk7wUe`: the Chinese model confuses letter case and slashes. */
const LATIN_TOKEN = /^(?=.*[A-Za-z])[!-~]{4,}/;

export function isUncertainWord(word: Word): boolean {
  return word.confidence < MIN_CERTAIN_CONFIDENCE;
}

function isChinese({ words }: Reading): boolean {
  return words.some(word => HAN_CHARACTER.test(word.text) && word.confidence >= MIN_HAN_CONFIDENCE);
}

function isCertain({ words }: Reading): boolean {
  return words.length > 0 && !words.some(isUncertainWord);
}

async function rereadLatinTokens(
  readEnglish: LineReader,
  lineImage: GrayImage,
  { text, words }: Reading,
): Promise<Reading> {
  const { width, height } = lineImage;
  let correctedText = text;
  for (const [index, word] of words.entries()) {
    // The Chinese model reports no usable right edge, so a word ends where the next one starts.
    const left = Math.max(0, word.left - 2);
    const right = Math.min(width, words[index + 1]?.left ?? width);
    if (LATIN_TOKEN.test(word.text) && word.confidence < 90 && right - left > height) {
      const token = await readEnglish(
        cropImage(lineImage, { left, right, top: 0, bottom: height }),
      );
      if (token.words.length === 1 && token.words[0].confidence >= word.confidence - 10) {
        correctedText = correctedText.replace(word.text, () => token.text);
      }
    }
  }
  return { text: correctedText, words };
}

/** Reads with the model of the expected script, and with the other only when that one is unsure. */
export async function readLine(
  readers: LineReaders,
  lineImage: GrayImage,
  isChineseExpected: boolean,
): Promise<Reading> {
  let english = isChineseExpected ? undefined : await readers.eng(lineImage);
  if (english && isCertain(english)) {
    return english;
  }
  const chinese = await readers.chi_sim(lineImage);
  if (isChinese(chinese)) {
    return rereadLatinTokens(readers.eng, lineImage, chinese);
  }
  english ??= await readers.eng(lineImage);
  return isCertain(chinese) && !isCertain(english) ? chinese : english;
}
