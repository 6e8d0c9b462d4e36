import { MAX_INK_LEVEL } from '../image/cropText';
import { visitNeighbors } from '../image/findBackground';
import { extendBox, getWidth, mergeBoxes, type Box, type GrayImage } from '../image/geometry';

/** The share of the narrower component that lies above or below the other, as the dot of an `i`. */
const MIN_STACKED_OVERLAP = 0.6;

/** Connected ink, with the ink above and below it: a glyph, a part of one, or several that touch. */
export interface Segment extends Box {
  /** The ink and the pixels next to it. */
  pixelIndexes: number[];
}

function traceInk(image: GrayImage, isVisited: Uint8Array, startIndex: number): Segment {
  const pixelIndexes: number[] = [];
  const segment = { left: image.width, top: image.height, right: 0, bottom: 0, pixelIndexes };

  function visitPixel(index: number): void {
    if (!isVisited[index]) {
      isVisited[index] = 1;
      pixelIndexes.push(index);
    }
  }

  visitPixel(startIndex);
  for (const index of pixelIndexes) {
    if (image.pixels[index] <= MAX_INK_LEVEL) {
      extendBox(segment, image, index);
      visitNeighbors(image, index, visitPixel);
    }
  }
  return segment;
}

function areStacked(first: Box, second: Box): boolean {
  const overlap = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return overlap >= Math.min(getWidth(first), getWidth(second)) * MIN_STACKED_OVERLAP;
}

export function mergeSegments(segments: Segment[]): Segment {
  return segments.reduce((merged, segment) => {
    const { left, top, right, bottom } = mergeBoxes([merged, segment]);
    return {
      left,
      top,
      right,
      bottom,
      pixelIndexes: merged.pixelIndexes.concat(segment.pixelIndexes),
    };
  });
}

function appendSegment(segments: Segment[], segment: Segment): void {
  const lastSegment = segments.at(-1);
  if (lastSegment && areStacked(lastSegment, segment)) {
    segments.pop();
    appendSegment(segments, mergeSegments([lastSegment, segment]));
  } else {
    segments.push(segment);
  }
}

/** Splits a line of black text on white into segments, from left to right. */
export function findSegments(image: GrayImage): Segment[] {
  const isVisited = new Uint8Array(image.pixels.length);
  const segments: Segment[] = [];
  for (let x = 0; x < image.width; x++) {
    for (let index = x; index < image.pixels.length; index += image.width) {
      if (image.pixels[index] <= MAX_INK_LEVEL && !isVisited[index]) {
        appendSegment(segments, traceInk(image, isVisited, index));
      }
    }
  }
  return segments;
}
