import { extractLines } from '../../../__tests__/extractLines';

describe('the round', () => {
  it.each([
    ['We invite you to a first-round interview.', 'first-round interview'],
    ['Stage: Culture Add', 'Culture Add'],
    ['誠邀閣下出席第二輪面試', '第二輪面試'],
  ])('reads %s', (text, expectedRound) => {
    expect(extractLines(text).round).toBe(expectedRound);
  });

  it('is not the round that was passed', () => {
    const result = extractLines('一面过啦，二面约在周五');

    expect(result.round).toBe('二面');
  });
});
