import type { GrayImage } from '../image/geometry';
import { hasDenseStrokes } from '../image/hasDenseStrokes';
import type { LineReader } from './createLineReader';
import { getMeanConfidence, HAN_CHARACTER, type Reading } from './reading';

export type LineReaders = Record<'english' | 'chinese', LineReader>;

const MIN_HAN_CONFIDENCE = 70;

// A reading that reaches both is accepted without the other model.
const MIN_LINE_CONFIDENCE = 82;
const MIN_WORD_CONFIDENCE = 50;

/** The model is unsure of a random token even when it reads it right. */
const LINK_OR_TOKEN = /^(?=.*[\d/])[!-~]{12,}$/;

/** In line heights. One or two Chinese characters can have too few strokes to tell. */
const MAX_SHORT_LINE_WIDTH = 3;

function isPossiblyChinese(lineImage: GrayImage): boolean {
  return lineImage.width < lineImage.height * MAX_SHORT_LINE_WIDTH || hasDenseStrokes(lineImage);
}

function isChinese({ words }: Reading): boolean {
  return words.some(word => HAN_CHARACTER.test(word.text) && word.confidence >= MIN_HAN_CONFIDENCE);
}

function isCertain(reading: Pick<Reading, 'words'>): boolean {
  return (
    getMeanConfidence(reading) >= MIN_LINE_CONFIDENCE &&
    reading.words.every(word => word.confidence >= MIN_WORD_CONFIDENCE)
  );
}

function isEnglish(reading: Reading): boolean {
  const words = reading.words.filter(word => !LINK_OR_TOKEN.test(word.text));
  return words.length > 0 ? isCertain({ words }) : reading.words.length > 0;
}

/** Reads with the model of the likely script, and with the other only when that one is unsure. */
export async function readLine(readers: LineReaders, lineImage: GrayImage): Promise<Reading> {
  let english = isPossiblyChinese(lineImage) ? undefined : await readers.english(lineImage);
  if (english && isEnglish(english)) {
    return english;
  }
  const chinese = await readers.chinese(lineImage);
  if (isChinese(chinese)) {
    return chinese;
  }
  english ??= await readers.english(lineImage);
  const isChineseReadingBetter = HAN_CHARACTER.test(chinese.text)
    ? getMeanConfidence(chinese) > getMeanConfidence(english)
    : isCertain(chinese) && !isCertain(english);
  return isChineseReadingBetter ? chinese : english;
}
