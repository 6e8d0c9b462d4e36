import { formatUtcOffset } from '..';

it.each([
  [0, 'GMT'],
  [120, 'GMT+2'],
  [-240, 'GMT−4'],
  [330, 'GMT+5:30'],
  [-210, 'GMT−3:30'],
])('formats %i minutes as %s', (offsetMin, expectedText) => {
  expect(formatUtcOffset(offsetMin)).toBe(expectedText);
});
