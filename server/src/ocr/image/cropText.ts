import { getQuantiles } from '../getQuantiles';
import { getHeight, getWidth, type Box, type GrayImage } from './geometry';

export const WHITE = 255;

/** In a line image, the lightest level of a stroke as opposed to its blurred edge. */
export const MAX_INK_LEVEL = 140;

/** The same for gray or colored ink beside darker text. */
export const MAX_FAINT_INK_LEVEL = 190;

/** In a box of dark text, the quantiles of gray levels at the text and background colors. */
const DARK_TEXT_QUANTILES = [0.02, 0.7];
const LIGHT_TEXT_QUANTILES = DARK_TEXT_QUANTILES.map(quantile => 1 - quantile);

function cropImage(image: GrayImage, box: Box): GrayImage {
  const width = getWidth(box);
  const height = getHeight(box);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const startIndex = (box.top + y) * image.width + box.left;
    pixels.set(image.pixels.subarray(startIndex, startIndex + width), y * width);
  }
  return { pixels, width, height };
}

interface TextCrop {
  /** Black text on white, whatever the original colors. */
  lineImage: GrayImage;
  /** Gray levels in the original image. */
  textLevel: number;
  backgroundLevel: number;
}

/** Bold text can cover most of its box, so the comparison is with the row above the box. */
function hasDarkText(image: GrayImage, box: Box, crop: GrayImage): boolean {
  const top = Math.max(0, box.top - 1);
  const rowAbove = cropImage(image, { ...box, top, bottom: top + 1 });
  return getMeanLevel(crop) < getMeanLevel(rowAbove);
}

function getMeanLevel({ pixels }: GrayImage): number {
  return pixels.reduce((sum, level) => sum + level, 0) / pixels.length;
}

export function cropText(image: GrayImage, box: Box): TextCrop {
  const crop = cropImage(image, box);
  const [textLevel, backgroundLevel] = getQuantiles(
    crop.pixels,
    hasDarkText(image, box, crop) ? DARK_TEXT_QUANTILES : LIGHT_TEXT_QUANTILES,
  );
  const gain = WHITE / (backgroundLevel - textLevel);
  const pixels = crop.pixels.map(level => Math.max(0, Math.min(WHITE, (level - textLevel) * gain)));
  return { lineImage: { ...crop, pixels }, textLevel, backgroundLevel };
}
