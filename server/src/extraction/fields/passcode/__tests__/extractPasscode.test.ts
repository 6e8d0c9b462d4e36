import { extractLines } from '../../../__tests__/extractLines';

describe('the passcode', () => {
  it.each([
    ['Passcode: r8$Kq2&wTn', 'r8$Kq2&wTn'],
    ['入会密码 0105', '0105'],
    ['The password is Chenin27.', 'Chenin27'],
  ])('reads %s', (text, expectedPasscode) => {
    expect(extractLines(text).passcode).toBe(expectedPasscode);
  });

  it('is not the pwd parameter of a link', () => {
    const result = extractLines('https://zoom.us/j/81234567890?pwd=aB3xYz');

    expect(result.passcode).toBeNull();
  });

  it('is not the next word of a sentence', () => {
    const result = extractLines('No password is needed to join.');

    expect(result.passcode).toBeNull();
  });
});
