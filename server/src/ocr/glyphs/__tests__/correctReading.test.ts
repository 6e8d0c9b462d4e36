import { findUncertainWords } from '../../recognition/reading';
import { correctReading } from '../correctReading';
import { createGlyphIndex, renderText } from './strokeFont';

let glyphIndex;

function createReading(text, confidence = 85) {
  return { text, words: text.split(' ').map(word => ({ text: word, confidence })) };
}

async function correctDrawnText(drawnText, reading, renderOptions) {
  return correctReading(reading, await renderText(drawnText, renderOptions), glyphIndex);
}

beforeAll(async () => {
  glyphIndex = await createGlyphIndex();
});

it.each([
  ['a similar Chinese character', '门木禾门', '门木木门'],
  ['a Traditional character', '木門木', '木门木'],
  ['an accent', 'Höx Hox', 'Hox Hox'],
  ['the letter case of a token', 'H7x1H', 'H7X1H'],
  ['a zero', 'H70H', 'H7OH'],
  ['a dropped digit', 'H7117H', 'H717H'],
  ['a doubled character', 'H7X1H', 'H7Xx1H'],
  ['a dropped space', 'Hox 17', 'Hox17'],
  ['an invented space', 'H717', 'H7 17'],
])('corrects %s', async (_name, drawnText, readText) => {
  const { text } = await correctDrawnText(drawnText, createReading(readText));

  expect(text).toBe(drawnText);
});

// Each reading also lacks a space, which shows that the line was corrected.
it.each([
  ['a letter of a word that it is sure of', 'Hɑx ox', 'Haxox', 'Hax ox'],
  ['one digit over another', 'H7ꓶH H', 'H71HH', 'H71H H'],
])("keeps Tesseract's choice of %s", async (_name, drawnText, readText, expectedText) => {
  const { text } = await correctDrawnText(drawnText, createReading(readText));

  expect(text).toBe(expectedText);
});

it('separates words whose letters touch', async () => {
  const { text } = await correctDrawnText('XHX  XH', createReading('XHXXH'), { letterSpacing: -3 });

  expect(text).toBe('XHX XH');
});

it('keeps a confidently read Chinese character that has no template', async () => {
  const { text } = await correctDrawnText('門王木', createReading('门王木', 95));

  expect(text).toBe('門王木');
});

it('marks a word that lost a character as uncertain', async () => {
  const reading = await correctDrawnText('H71H', createReading('H711H'));

  expect(findUncertainWords(reading)).toEqual(['H71H']);
});

it('drops an emoji that was read as a character', async () => {
  const { text } = await correctDrawnText('Hox Hox 😊', createReading('Hox Hox 7'));

  expect(text).toBe('Hox Hox');
});

it('turns an emoji that starts a line into a bullet', async () => {
  const { text } = await correctDrawnText('😊 Hox Hox', createReading('7 Hox Hox'));

  expect(text).toBe('• Hox Hox');
});

it('marks a replaced character as uncertain', async () => {
  const reading = await correctDrawnText('门木禾门', createReading('门木木门'));

  expect(findUncertainWords(reading)).toEqual(['禾']);
});

it('marks an uncertain word that the templates confirm as certain', async () => {
  const reading = await correctDrawnText('HHH', createReading('HHH', 40));

  expect(findUncertainWords(reading)).toEqual([]);
});

it.each([
  ['was read as nothing', 'Hox', ''],
  ['has no ink', ' ', 'Hox'],
  ['resembles no template', '😊😊😊', '711'],
])('returns the reading of a line that %s', async (_name, drawnText, readText) => {
  const reading = createReading(readText);

  expect(await correctDrawnText(drawnText, reading)).toBe(reading);
});
