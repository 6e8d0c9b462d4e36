import { extractLines } from '../../../__tests__/extractLines';

describe('the duration', () => {
  it.each([
    ['明天下午两点半到四点面试', 90],
    ['March 12, 11:30 - 12:15pm', 45],
    ['Please allow an hour and a half.', 90],
    ['面试时长：一刻钟', 15],
  ])('reads %s', (text, expectedDurationMin) => {
    expect(extractLines(text).durationMin).toBe(expectedDurationMin);
  });

  it('spans all sessions of an agenda', () => {
    const result = extractLines('Friday, March 12', '10:00 - 11:00 Coding', '11:15 - 12:00 Design');

    expect(result.durationMin).toBe(120);
  });

  it('is not an instruction to join early', () => {
    const result = extractLines('Please join 15 minutes early.');

    expect(result.durationMin).toBeNull();
  });

  it('is empty beyond the limit of the form', () => {
    const result = extractLines('Duration: 12 hours');

    expect(result.durationMin).toBeNull();
  });
});
