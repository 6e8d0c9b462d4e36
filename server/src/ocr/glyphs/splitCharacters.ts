import { MIN_CERTAIN_CONFIDENCE, type Reading } from '../recognition/reading';

/** `Thanks,`, `we'll`, `follow-up` */
const ORDINARY_WORD = /^\W*[A-Za-z](?:['’-]?[a-z])+\W*$/;
const LETTER = /[A-Za-z]/;

/** A character of Tesseract's reading. */
export interface Character {
  text: string;
  word: string;
  /** That of its word. */
  confidence: number;
  hasSpaceBefore: boolean;
  /** A letter of an ordinary word, which Tesseract reads from its context too. */
  isCertainLetter: boolean;
}

export function splitCharacters({ text, words }: Reading): Character[] {
  const wordByCharacterIndex = words.flatMap(word => Array.from(word.text, () => word));
  return [...text.matchAll(/\S/gu)].map((match, characterIndex) => {
    const word = wordByCharacterIndex.at(characterIndex) ?? { text: '', confidence: 0 };
    return {
      text: match[0],
      word: word.text,
      confidence: word.confidence,
      hasSpaceBefore: text[match.index - 1] === ' ',
      isCertainLetter:
        LETTER.test(match[0]) &&
        ORDINARY_WORD.test(word.text) &&
        word.confidence >= MIN_CERTAIN_CONFIDENCE,
    };
  });
}
