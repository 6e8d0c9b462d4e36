import { selectPartition } from '../selectPartition';

it.each([
  [1, [[600, 100, 200, 300]]],
  [2, [[600], [100, 200, 300]]],
  [4, [[600], [], [100, 200], [300]]],
])('divides the boxes in order into %i partitions by width', (count, expectedWidths) => {
  const boxes = [600, 100, 200, 300].map(right => ({ left: 0, top: 0, right, bottom: 20 }));

  const partitions = expectedWidths.map((_, index) => selectPartition(boxes, { index, count }));

  expect(partitions.map(partition => partition.map(box => box.right))).toEqual(expectedWidths);
});
