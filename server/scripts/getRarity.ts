import { dict } from '@node-rs/jieba/dict.js';
import { foldText } from '../src/extraction/text/foldText';
import { ACCENTED_LETTER, HAN_CHARACTER } from '../src/ocr/recognition/reading';

/** A character with this many occurrences in jieba's corpus has a rarity of 0. */
const COMMON_FREQUENCY = 100_000;
const ACCENTED_LETTER_RARITY = 2;

function countCharacterFrequencies(): Map<string, number> {
  const frequencyByCharacter = new Map<string, number>();
  for (const entry of new TextDecoder().decode(dict).split('\n')) {
    const [word, frequency] = entry.split(' ');
    for (const character of word) {
      frequencyByCharacter.set(
        character,
        (frequencyByCharacter.get(character) ?? 0) + Number(frequency),
      );
    }
  }
  return frequencyByCharacter;
}

const FREQUENCY_BY_CHARACTER = countCharacterFrequencies();

export function getRarity(character: string): number {
  if (!HAN_CHARACTER.test(character)) {
    return ACCENTED_LETTER.test(character) ? ACCENTED_LETTER_RARITY : 0;
  }
  const frequency = FREQUENCY_BY_CHARACTER.get(foldText(character)) ?? 1;
  return Math.max(0, Math.log10(COMMON_FREQUENCY / frequency));
}
