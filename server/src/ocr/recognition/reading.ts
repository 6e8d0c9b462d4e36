export const HAN_CHARACTER = /\p{Script=Han}/u;
export const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
export const ACCENTED_LETTER = /[À-ſ]/;

/** Either model rarely gives a misread word, or a word of the other script, more than this. */
export const MIN_CERTAIN_CONFIDENCE = 80;

/** Most Chinese characters that are read correctly reach this. */
export const HIGH_CONFIDENCE = 90;

export interface Word {
  text: string;
  /** From 0 to 100. */
  confidence: number;
  /** Pixels from the start of the line to the end of the word. */
  right: number;
}

/** The text of one line. */
export interface Reading {
  text: string;
  words: Word[];
}

export function findUncertainWords({ words }: Reading): string[] {
  return words.filter(word => word.confidence < MIN_CERTAIN_CONFIDENCE).map(word => word.text);
}

export function getMeanConfidence({ words }: Pick<Reading, 'words'>): number {
  return words.reduce((mean, word) => mean + word.confidence / words.length, 0);
}
