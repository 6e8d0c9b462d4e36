import { isPossiblyTraditional, isTraditional } from '../detectChineseScript';

const SIMPLIFIED_TEXT = '邀请您参加软件工程师线上面试';
const TRADITIONAL_TEXT = '邀請您參加軟件工程師線上面試';

function buildLines(text, confidence) {
  const words = [...text].map(character => ({ text: character, confidence, left: 0 }));
  return [{ text, words }];
}

it.each([
  ['uncertain Chinese text', true, buildLines(SIMPLIFIED_TEXT, 92)],
  ['confident Chinese text', false, buildLines(SIMPLIFIED_TEXT, 96)],
  ['an icon in English text', false, buildLines('回 Inbox', 30)],
])('reports %s as possibly Traditional: %s', (_name, expectedResult, lines) => {
  expect(isPossiblyTraditional(lines)).toBe(expectedResult);
});

it('selects Traditional when only the Simplified model is below its usual confidence', () => {
  expect(isTraditional(buildLines(SIMPLIFIED_TEXT, 93), buildLines(TRADITIONAL_TEXT, 92))).toBe(
    true,
  );
});

it('keeps Simplified when both models reach their usual confidence', () => {
  expect(isTraditional(buildLines(SIMPLIFIED_TEXT, 96), buildLines(TRADITIONAL_TEXT, 92))).toBe(
    false,
  );
});

it('keeps Simplified when the readings differ in too few characters', () => {
  expect(isTraditional(buildLines('明天下午面试', 80), buildLines('明天下午面試', 96))).toBe(false);
});
