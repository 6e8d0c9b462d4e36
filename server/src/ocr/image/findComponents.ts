import { BACKGROUND_TOLERANCE, findBackground, FOREGROUND, visitNeighbors } from './findBackground';
import { extendBox, type Box, type GrayImage } from './geometry';

const VISITED = -2;

/** JPEG ringing, shadows and wallpaper patterns stay below this contrast. */
export const MIN_CONTRAST = 45;

/** A connected region of foreground pixels: a glyph, a few touching glyphs or a graphic. */
export interface Component extends Box {
  pixelCount: number;
  /** The largest difference from the background, in gray levels. */
  contrast: number;
}

/** Marks the component in `levels` as visited. Returns `null` when it cannot be text. */
function traceComponent(
  image: GrayImage,
  levels: Int16Array,
  startIndex: number,
): Component | null {
  const indexes = [startIndex];
  const box = { left: image.width, top: image.height, right: 0, bottom: 0 };
  let minLevel = 255;
  let maxLevel = 0;

  function visitPixel(index: number): void {
    if (levels[index] === FOREGROUND) {
      levels[index] = VISITED;
      indexes.push(index);
    } else if (levels[index] !== VISITED) {
      minLevel = Math.min(minLevel, levels[index]);
      maxLevel = Math.max(maxLevel, levels[index]);
    }
  }

  levels[startIndex] = VISITED;
  for (const index of indexes) {
    extendBox(box, image, index);
    visitNeighbors(image, index, visitPixel);
  }

  const isEdgeBetweenBackgrounds = maxLevel - minLevel > BACKGROUND_TOLERANCE;
  const contrast = indexes.reduce(
    (max, index) => Math.max(max, Math.abs(image.pixels[index] - minLevel)),
    0,
  );
  return isEdgeBetweenBackgrounds || contrast < MIN_CONTRAST
    ? null
    : { ...box, pixelCount: indexes.length, contrast };
}

export function findComponents(image: GrayImage): Component[] {
  const levels = findBackground(image);
  const components: Component[] = [];
  let index = levels.indexOf(FOREGROUND);
  while (index !== -1) {
    const component = traceComponent(image, levels, index);
    if (component) {
      components.push(component);
    }
    index = levels.indexOf(FOREGROUND, index);
  }
  return components;
}
