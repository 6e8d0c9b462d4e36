import { foldText } from '../../extraction/text/foldText';
import { getMeanConfidence, type Reading, type Word } from './reading';

/** Shorter runs include icons that were read as characters. */
const CHINESE_PHRASE = /\p{Script=Han}{4}/u;
const CHINESE_WORD = /^\p{Script=Han}+$/u;

/** The mean confidence of `chi_sim` stays below this on Traditional text. */
const MAX_TRADITIONAL_MEAN_CONFIDENCE = 94.2;

// Each model usually reaches its value on a character of its own script.
const USUAL_SIMPLIFIED_CONFIDENCE = 95;
const USUAL_TRADITIONAL_CONFIDENCE = 90;

const MIN_DISTINCTIVE_WORD_COUNT = 5;

function findChineseWords(lines: Reading[]): Word[] {
  return lines
    .filter(line => CHINESE_PHRASE.test(line.text))
    .flatMap(line => line.words)
    .filter(word => CHINESE_WORD.test(word.text));
}

function getConfidentRatio(words: Word[], minConfidence: number): number {
  return words.filter(word => word.confidence >= minConfidence).length / words.length;
}

/** Whether the lines that `chi_sim` read justify a second pass with `chi_tra`. */
export function isPossiblyTraditional(simplifiedLines: Reading[]): boolean {
  const words = findChineseWords(simplifiedLines);
  return words.length > 0 && getMeanConfidence({ words }) < MAX_TRADITIONAL_MEAN_CONFIDENCE;
}

/**
 * Each model transcribes the other script into its own with nearly its usual confidence, so only
 * the words that the scripts write differently (`試`, `试`) are compared.
 */
export function isTraditional(simplifiedLines: Reading[], traditionalLines: Reading[]): boolean {
  const traditionalWords = findChineseWords(traditionalLines).filter(
    word => foldText(word.text) !== word.text,
  );
  const simplifiedCharacters = traditionalWords.flatMap(word =>
    [...foldText(word.text)].filter(character => !word.text.includes(character)),
  );
  const simplifiedWords = findChineseWords(simplifiedLines).filter(word =>
    simplifiedCharacters.some(character => word.text.includes(character)),
  );
  return (
    simplifiedWords.length >= MIN_DISTINCTIVE_WORD_COUNT &&
    getConfidentRatio(traditionalWords, USUAL_TRADITIONAL_CONFIDENCE) >
      getConfidentRatio(simplifiedWords, USUAL_SIMPLIFIED_CONFIDENCE)
  );
}
