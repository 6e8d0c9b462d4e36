import type { GrayImage } from '../image/geometry';

const GRID_SIZE = 6;
const POINT_COUNT = GRID_SIZE * GRID_SIZE;
const DIRECTION_COUNT = 8;

/** The grid spans this many standard deviations of the edge positions. */
const GRID_SPAN_DEVIATIONS = 3.4;

/** Keeps a dot small and a bar thin, instead of stretching them over the grid. */
const MIN_GRID_SPAN_EM = 0.4;

/** The Euclidean norm of a feature vector. An entry seldom exceeds half of it, so it fits a byte. */
const FEATURE_NORM = 500;

/**
 * Coprime with `POINT_COUNT`. Grid points that are compared in steps of this size cover the whole
 * shape early, so a mismatch stops sooner.
 */
const COMPARISON_STRIDE = 13;

interface Edge {
  x: number;
  y: number;
  magnitude: number;
  /** From 0 to `DIRECTION_COUNT`. */
  direction: number;
}

/** The Sobel gradient at a pixel that is not on the border of the image. */
function measureEdge({ pixels, width }: GrayImage, index: number): Edge {
  const fallingDiagonal = pixels[index + width + 1] - pixels[index - width - 1];
  const risingDiagonal = pixels[index - width + 1] - pixels[index + width - 1];
  const dx = 2 * (pixels[index + 1] - pixels[index - 1]) + fallingDiagonal + risingDiagonal;
  const dy = 2 * (pixels[index + width] - pixels[index - width]) + fallingDiagonal - risingDiagonal;
  return {
    x: index % width,
    y: Math.floor(index / width),
    magnitude: Math.sqrt(dx * dx + dy * dy),
    direction: (Math.atan2(dy, dx) / (2 * Math.PI) + 0.5) * DIRECTION_COUNT,
  };
}

/** Maps positions to the grid by their mean and deviation, which vary less by font than bounds. */
function scaleToGrid(positions: number[], magnitudes: number[], emPx: number): number[] {
  let totalMagnitude = 0;
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < positions.length; index++) {
    totalMagnitude += magnitudes[index];
    sum += magnitudes[index] * positions[index];
    squareSum += magnitudes[index] * positions[index] * positions[index];
  }
  const mean = sum / totalMagnitude;
  const deviation = Math.sqrt(squareSum / totalMagnitude - mean * mean);
  const spanPx = Math.max(MIN_GRID_SPAN_EM * emPx, GRID_SPAN_DEVIATIONS * deviation);
  return positions.map(
    position => Math.max(0, Math.min(1, (position - mean) / spanPx + 0.5)) * (GRID_SIZE - 1),
  );
}

/** Describes a shape by a histogram of its edge directions at each point of a grid. */
export function computeFeatures(
  image: GrayImage,
  pixelIndexes: number[],
  emPx: number,
): Uint8Array {
  const edges = pixelIndexes.map(index => measureEdge(image, index));
  const magnitudes = edges.map(edge => edge.magnitude);
  const gridXs = scaleToGrid(
    edges.map(edge => edge.x),
    magnitudes,
    emPx,
  );
  const gridYs = scaleToGrid(
    edges.map(edge => edge.y),
    magnitudes,
    emPx,
  );
  const histogram = new Array<number>(POINT_COUNT * DIRECTION_COUNT).fill(0);
  edges.forEach((edge, index) => {
    const x = gridXs[index];
    const y = gridYs[index];
    // Each edge is interpolated between the two nearest rows, columns and directions.
    for (let row = Math.floor(y); row < y + 1; row++) {
      for (let column = Math.floor(x); column < x + 1; column++) {
        const weight = edge.magnitude * (1 - Math.abs(row - y)) * (1 - Math.abs(column - x));
        const offset = (row * GRID_SIZE + column) * DIRECTION_COUNT;
        for (let bin = Math.floor(edge.direction); bin < edge.direction + 1; bin++) {
          histogram[offset + (bin % DIRECTION_COUNT)] +=
            weight * (1 - Math.abs(bin - edge.direction));
        }
      }
    }
  });
  const totalMagnitude = magnitudes.reduce((sum, magnitude) => sum + magnitude);
  return new Uint8Array(
    histogram.map(value => Math.min(255, Math.sqrt(value / totalMagnitude) * FEATURE_NORM)),
  );
}

/** The squared distance, from 0 to 2. The sum stops once it exceeds `maxDistance`. */
export function getFeatureDistance(
  first: Uint8Array,
  second: Uint8Array,
  maxDistance: number,
): number {
  const maxSum = maxDistance * FEATURE_NORM ** 2;
  let sum = 0;
  for (let order = 1; order <= POINT_COUNT && sum <= maxSum; order++) {
    const offset = ((order * COMPARISON_STRIDE) % POINT_COUNT) * DIRECTION_COUNT;
    for (let index = offset; index < offset + DIRECTION_COUNT; index++) {
      const difference = first[index] - second[index];
      sum += difference * difference;
    }
  }
  return sum / FEATURE_NORM ** 2;
}
