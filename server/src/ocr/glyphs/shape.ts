import { getWidth, type GrayImage } from '../image/geometry';
import { getFeatureDistance, computeFeatures } from './computeFeatures';
import type { Segment } from './findSegments';

// The weights of squared differences in em, relative to the distance of the features.
const VERTICAL_WEIGHT = 1.1;
const WIDTH_WEIGHT = 0.7;

export interface LineMetrics {
  /** The font size. */
  emPx: number;
  baselineY: number;
}

/** In em, downward from the baseline. These tell `x` from `X`, and `.` from `·`. */
export interface Bounds {
  top: number;
  bottom: number;
  width: number;
}

export interface Shape extends Bounds {
  features: Uint8Array;
}

export function measureShape(
  image: GrayImage,
  segment: Segment,
  { emPx, baselineY }: LineMetrics,
): Shape {
  return {
    top: (segment.top - baselineY) / emPx,
    bottom: (segment.bottom - baselineY) / emPx,
    width: getWidth(segment) / emPx,
    features: computeFeatures(image, segment.pixelIndexes, emPx),
  };
}

export function getBoundsDistance(first: Bounds, second: Bounds): number {
  const top = first.top - second.top;
  const bottom = first.bottom - second.bottom;
  const width = first.width - second.width;
  return VERTICAL_WEIGHT * (top * top + bottom * bottom) + WIDTH_WEIGHT * width * width;
}

/** About 0.03 for one character in two fonts. A result above `maxDistance` is only a lower bound. */
export function getShapeDistance(first: Shape, second: Shape, maxDistance: number): number {
  const boundsDistance = getBoundsDistance(first, second);
  return (
    boundsDistance +
    getFeatureDistance(first.features, second.features, maxDistance - boundsDistance)
  );
}
