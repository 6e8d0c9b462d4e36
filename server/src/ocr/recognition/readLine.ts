import { cropImage } from '../image/cropText';
import type { GrayImage } from '../image/geometry';
import { stretchImage } from '../image/stretchImage';
import type { LineReader } from './createLineReader';
import { findUncertainWords, getMeanConfidence, HAN_CHARACTER, type Reading } from './reading';

type LineReaders = Record<'english' | 'chinese', LineReader>;

const MIN_HAN_CONFIDENCE = 70;

// A reading that reaches both is accepted without the other model.
const MIN_LINE_CONFIDENCE = 82;
const MIN_WORD_CONFIDENCE = 50;

/** `https://a.cn/Kd82xQ`, `Rk7wUe`: the Chinese model confuses their letter case and slashes. */
const LINK_OR_CODE = /^(?=.*[a-z])(?=.*\/|.*[A-Z].*\d|.*\d.*[A-Z])[\w<][!-~]{3,}[A-Za-z\d/]/;

/** Tesseract's left edge of a word can cut into its first letter. */
const WORD_MARGIN_PX = 2;

/** At their own width, the Chinese model reads a narrow `11` as `1`, and `/` as `1`. */
const DIGIT_STRETCH_FACTOR = 1.25;
const DIGIT = /\d/;

/** The English model prefers the first of each pair, even where the second is clearly drawn. */
const RARE_CHARACTER_BY_COMMON: Record<string, string> = { g: 'q', qg: 'q', O: '0' };

function isChinese({ words }: Reading): boolean {
  return words.some(word => HAN_CHARACTER.test(word.text) && word.confidence >= MIN_HAN_CONFIDENCE);
}

function isCertain(reading: Reading): boolean {
  return (
    getMeanConfidence(reading) >= MIN_LINE_CONFIDENCE &&
    reading.words.every(word => word.confidence >= MIN_WORD_CONFIDENCE)
  );
}

/** Takes a `q` or `0` that the Chinese model read between the same neighbors. */
function restoreRareCharacters(englishText: string, chineseText: string): string {
  return englishText.replace(/q?g|O/g, (character, index: number) => {
    const rareCharacter = RARE_CHARACTER_BY_COMMON[character];
    const trigram =
      englishText.charAt(index - 1) + rareCharacter + englishText.charAt(index + character.length);
    return chineseText.toLowerCase().includes(trigram.toLowerCase()) ? rareCharacter : character;
  });
}

/** The crop is approximate, so its reading counts only where both of its ends agree. */
function mergeTokenReadings(englishText: string, chineseToken: string): string {
  const lowerCaseText = englishText.toLowerCase();
  const lowerCaseToken = chineseToken.toLowerCase();
  const suffix = lowerCaseToken.slice(-2);
  const suffixIndex = lowerCaseText.lastIndexOf(suffix);
  return lowerCaseText[0] === lowerCaseToken[0] && suffixIndex > chineseToken.length / 2
    ? restoreRareCharacters(englishText.slice(0, suffixIndex + suffix.length), chineseToken)
    : chineseToken;
}

async function rereadLinksAndCodes(
  readEnglish: LineReader,
  lineImage: GrayImage,
  { text, words }: Reading,
): Promise<Reading> {
  const { width, height } = lineImage;
  let correctedText = text;
  for (const [index, word] of words.entries()) {
    const token = LINK_OR_CODE.exec(word.text)?.[0];
    // The Chinese model reports no usable right edge, so the crop runs into the next word.
    const left = Math.max(0, word.left - WORD_MARGIN_PX);
    const right = Math.min(width, words[index + 1]?.left ?? width);
    if (token && right - left > height) {
      const english = await readEnglish(
        cropImage(lineImage, { left, right, top: 0, bottom: height }),
      );
      correctedText = correctedText.replace(token, () => mergeTokenReadings(english.text, token));
    }
  }
  return { text: correctedText, words };
}

async function rereadUncertainNumbers(
  readChinese: LineReader,
  lineImage: GrayImage,
  reading: Reading,
): Promise<Reading> {
  if (!findUncertainWords(reading).some(word => DIGIT.test(word) && !LINK_OR_CODE.test(word))) {
    return reading;
  }
  const { text, words } = await readChinese(stretchImage(lineImage, DIGIT_STRETCH_FACTOR));
  if (getMeanConfidence({ words }) <= getMeanConfidence(reading)) {
    return reading;
  }
  return {
    text,
    words: words.map(word => ({ ...word, left: Math.round(word.left / DIGIT_STRETCH_FACTOR) })),
  };
}

/** Reads with the model of the expected script, and with the other only when that one is unsure. */
export async function readLine(
  readers: LineReaders,
  lineImage: GrayImage,
  isChineseExpected: boolean,
): Promise<Reading> {
  let english = isChineseExpected ? undefined : await readers.english(lineImage);
  if (english && isCertain(english)) {
    return english;
  }
  const chinese = await readers.chinese(lineImage);
  if (isChinese(chinese)) {
    const reading = await rereadUncertainNumbers(readers.chinese, lineImage, chinese);
    return rereadLinksAndCodes(readers.english, lineImage, reading);
  }
  english ??= await readers.english(lineImage);
  const isChineseReadingBetter = HAN_CHARACTER.test(chinese.text)
    ? getMeanConfidence(chinese) > getMeanConfidence(english)
    : isCertain(chinese) && !isCertain(english);
  return isChineseReadingBetter
    ? chinese
    : { ...english, text: restoreRareCharacters(english.text, chinese.text) };
}
