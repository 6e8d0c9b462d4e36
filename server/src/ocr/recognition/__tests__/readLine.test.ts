import { readLine } from '../readLine';

function createLineImage(width, getRowLevel) {
  const height = 20;
  const pixels = Uint8Array.from({ length: width * height }, (_, index) =>
    getRowLevel(Math.floor(index / width)),
  );
  return { width, height, pixels };
}

const SPARSE_IMAGE = createLineImage(400, () => 255);
const DENSE_IMAGE = createLineImage(400, y => (y % 4 === 0 ? 0 : 255));
const SHORT_IMAGE = createLineImage(40, () => 255);

function createReader(text, confidence) {
  const words = text.split(' ').map(word => ({ text: word, confidence }));
  return jest.fn(async () => ({ text, words }));
}

it.each([
  ['a certain English line', 'Hello', 95],
  ['an uncertain link', 'https://zoom.us/j/81234567890', 30],
])('does not run the Chinese model on %s', async (_name, text, confidence) => {
  const readers = { english: createReader(text, confidence), chinese: createReader('He11o', 60) };

  await readLine(readers, SPARSE_IMAGE);

  expect(readers.chinese).not.toHaveBeenCalled();
});

it.each([
  ['with dense strokes', DENSE_IMAGE],
  ['of two characters', SHORT_IMAGE],
])('does not run the English model on a Chinese line %s', async (_name, lineImage) => {
  const readers = { english: createReader('Ho', 90), chinese: createReader('面试', 95) };

  await readLine(readers, lineImage);

  expect(readers.english).not.toHaveBeenCalled();
});

it('switches to Chinese when the English model is unsure', async () => {
  const readers = { english: createReader('EBM', 20), chinese: createReader('面试', 95) };

  expect((await readLine(readers, SPARSE_IMAGE)).text).toBe('面试');
});

it('switches to English when the Chinese model finds no Chinese', async () => {
  const readers = { english: createReader('Thanks!', 95), chinese: createReader('Thanksl!', 45) };

  expect((await readLine(readers, DENSE_IMAGE)).text).toBe('Thanks!');
});
