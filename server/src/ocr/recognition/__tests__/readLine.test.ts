import { readLine } from '../readLine';

const LINE_IMAGE = { width: 400, height: 20, pixels: new Uint8Array(400 * 20) };

function createReader(text, confidence) {
  const words = text
    .split(' ')
    .map((word, index) => ({ text: word, confidence, left: index * 100 }));
  return jest.fn(async () => ({ text, words }));
}

it('does not run the Chinese model on a certain English line', async () => {
  const readers = { english: createReader('Hello', 95), chinese: createReader('He11o', 60) };

  await readLine(readers, LINE_IMAGE, false);

  expect(readers.chinese).not.toHaveBeenCalled();
});

it.each([
  ['switches to Chinese when English is unsure', ['EBM', 20], ['面试', 95], false, '面试'],
  [
    'switches to English for a line without Chinese',
    ['Thanks!', 95],
    ['Thanksl!', 45],
    true,
    'Thanks!',
  ],
  [
    'takes a q from the Chinese model',
    ['ksz-ivhg-dmy', 60],
    ['KSZ-ivhq-dmy', 50],
    false,
    'ksz-ivhq-dmy',
  ],
  [
    'rereads a code in a Chinese line',
    ['Rk7wUe £', 60],
    ['密码 RK7WUe 见', 90],
    true,
    '密码 Rk7wUe 见',
  ],
  [
    'discards a rereading that lost its start',
    ['k7wUe', 90],
    ['密码 Rk7wUe', 90],
    true,
    '密码 Rk7wUe',
  ],
])('%s', async (_title, english, chinese, isChineseExpected, expectedText) => {
  const readers = { english: createReader(...english), chinese: createReader(...chinese) };

  expect((await readLine(readers, LINE_IMAGE, isChineseExpected)).text).toBe(expectedText);
});

describe('a Chinese line with an uncertain number', () => {
  it.each([
    ['takes a more confident second reading', 95, '11 月'],
    ['discards a less confident second reading', 60, '1 月'],
  ])('%s', async (_title, secondConfidence, expectedText) => {
    const chinese = jest
      .fn()
      .mockImplementationOnce(createReader('1 月', 75))
      .mockImplementationOnce(createReader('11 月', secondConfidence));

    const { text } = await readLine({ english: createReader('', 0), chinese }, LINE_IMAGE, true);

    expect(text).toBe(expectedText);
  });
});
