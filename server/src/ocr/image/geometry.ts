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

/** Grows `box` to include the pixel at `index` of `image`. */
export function extendBox(box: Box, { width }: GrayImage, index: number): void {
  const x = index % width;
  const y = (index - x) / width;
  box.left = Math.min(box.left, x);
  box.top = Math.min(box.top, y);
  box.right = Math.max(box.right, x + 1);
  box.bottom = Math.max(box.bottom, y + 1);
}

export function mergeBoxes(boxes: Box[]): Box {
  return boxes.reduce((merged, box) => ({
    left: Math.min(merged.left, box.left),
    top: Math.min(merged.top, box.top),
    right: Math.max(merged.right, box.right),
    bottom: Math.max(merged.bottom, box.bottom),
  }));
}
