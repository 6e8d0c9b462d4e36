import { appendParagraph, truncateText } from '../text';

it('does not truncate inside an emoji', () => {
  expect(truncateText('ab😀', 3)).toBe('ab');
});

it('does not append a paragraph twice', () => {
  expect(appendParagraph('First\n\nSecond', 'Second')).toBe('First\n\nSecond');
});
