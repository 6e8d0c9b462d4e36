import { Converter } from 'opencc-js/t2cn';

const convertToSimplified = Converter({ from: 'hk', to: 'cn' });

const VARIANTS_BY_CHARACTER = {
  '-': '‐‑‒–—―−',
  '~': '〜',
  "'": '‘’ʼ',
  '"': '“”„«»「」『』',
  '[': '【〔〖',
  ']': '】〕〗',
  '·': '•⋅・∙●▪‧①②③④⑤⑥⑦⑧⑨',
  '|': '│丨',
  ':': '∶︰',
  你: '妳',
};

const CHARACTER_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_CHARACTER).flatMap(([character, variants]) =>
    [...variants].map(variant => [variant, character]),
  ),
);

const NON_ASCII_CHARACTER = /[\u0080-\ud7ff\uf900-\uffff]/g;

function foldCharacter(character: string): string {
  const foldedCharacter =
    CHARACTER_BY_VARIANT.get(character) ?? convertToSimplified(character.normalize('NFKC'));
  return foldedCharacter.length === 1 ? foldedCharacter : character;
}

/**
 * Maps full-width forms and typographic punctuation to ASCII, and Traditional Chinese to
 * Simplified, so that a pattern needs one spelling. Every character keeps its index.
 */
export function foldText(text: string): string {
  const characters = [...new Set(text.match(NON_ASCII_CHARACTER))];
  const foldedByCharacter = new Map(
    characters.map(character => [character, foldCharacter(character)]),
  );
  return text.replace(
    NON_ASCII_CHARACTER,
    character => foldedByCharacter.get(character) ?? character,
  );
}
