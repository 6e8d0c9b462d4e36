import { getWidth, type Box } from '../image/geometry';

export interface Partition {
  index: number;
  count: number;
}

/** One of `count` consecutive runs of `boxes` that take about equally long to read. */
export function selectPartition(boxes: Box[], { index, count }: Partition): Box[] {
  const totalWidth = boxes.reduce((sum, box) => sum + getWidth(box), 0);
  let precedingWidth = 0;
  return boxes.filter(box => {
    const partitionIndex = Math.floor((precedingWidth * count) / totalWidth);
    precedingWidth += getWidth(box);
    return partitionIndex === index;
  });
}
