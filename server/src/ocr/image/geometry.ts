/** One byte per pixel, row by row. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Pixel coordinates; `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function mergeBoxes(boxes: Box[]): Box {
  return boxes.reduce((merged, box) => ({
    left: Math.min(merged.left, box.left),
    top: Math.min(merged.top, box.top),
    right: Math.max(merged.right, box.right),
    bottom: Math.max(merged.bottom, box.bottom),
  }));
}
