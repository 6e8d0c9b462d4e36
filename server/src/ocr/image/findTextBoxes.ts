import { getQuantiles } from '../getQuantiles';
import { findComponents, type Component } from './findComponents';
import { getHeight, getWidth, mergeBoxes, type Box, type GrayImage } from './geometry';

const MIN_TEXT_HEIGHT_PX = 7;
const MAX_TEXT_HEIGHT_PX = 160;

/** The quantile of component heights that capitals and Chinese characters reach. */
const GLYPH_HEIGHT_QUANTILE = 0.85;

// In glyph heights.
const MIN_GRAPHIC_HEIGHT = 2;
const MAX_HEADING_HEIGHT = 4;
const MIN_COLUMN_GAP = 1.5;
const MIN_CAPTION_GAP = 0.5;
const MIN_LINE_HEIGHT = 0.55;

/** Relative to the text before the caption. */
const MAX_CAPTION_CONTRAST = 0.8;

/** `9:41`. Fewer are punctuation. */
const MIN_CAPTION_COMPONENT_COUNT = 3;

const MAX_OUTLINE_DENSITY = 0.2;
const SQUARE_TOLERANCE = 0.2;

/** Whether the component is an avatar, a picture or the outline of a card. */
function isGraphic(component: Component, glyphHeight: number): boolean {
  const width = getWidth(component);
  const height = getHeight(component);
  const isSquare = Math.abs(width / height - 1) < SQUARE_TOLERANCE;
  const isOutline = component.pixelCount < width * height * MAX_OUTLINE_DENSITY;
  return height > glyphHeight * (isSquare || isOutline ? MIN_GRAPHIC_HEIGHT : MAX_HEADING_HEIGHT);
}

function splitAtGaps(
  components: Component[],
  start: keyof Box,
  end: keyof Box,
  minGap: number,
): Component[][] {
  const groups: Component[][] = [];
  let groupEnd = -Infinity;
  for (const component of components.toSorted((first, second) => first[start] - second[start])) {
    if (component[start] - groupEnd >= minGap) {
      groups.push([]);
    }
    groups[groups.length - 1].push(component);
    groupEnd = Math.max(groupEnd, component[end]);
  }
  return groups;
}

function splitIntoRows(components: Component[]): Component[][] {
  return splitAtGaps(components, 'top', 'bottom', 0);
}

/** An icon beside two lines leaves no empty row between them. */
function detachLeadingIcon(components: Component[], glyphHeight: number): Component[][] {
  const [icon, ...otherColumns] = splitAtGaps(components, 'left', 'right', 0);
  const text = otherColumns.flat();
  const lines = splitIntoRows(text).filter(row => hasLineHeight(mergeBoxes(row), glyphHeight));
  return lines.length > 1 ? [icon, text] : [components];
}

function getMaxContrast(components: Component[]): number {
  return components.reduce((max, { contrast }) => Math.max(max, contrast), 0);
}

function getMaxHeight(components: Component[]): number {
  return components.reduce((max, component) => Math.max(max, getHeight(component)), 0);
}

/** Separates small, faint text at the end of a line, such as the time beside a sender's name. */
function detachTrailingCaption(components: Component[], glyphHeight: number): Component[][] {
  const columns = splitAtGaps(components, 'left', 'right', glyphHeight * MIN_CAPTION_GAP);
  const maxContrast = getMaxContrast(components) * MAX_CAPTION_CONTRAST;
  const captionIndex = columns.findLastIndex(column => getMaxContrast(column) > maxContrast) + 1;
  const text = columns.slice(0, captionIndex).flat();
  const caption = columns.slice(captionIndex).flat();
  const isCaption =
    caption.length >= MIN_CAPTION_COMPONENT_COUNT && getMaxHeight(caption) <= getMaxHeight(text);
  return isCaption ? [text, caption] : [components];
}

function hasLineHeight(box: Box, glyphHeight: number): boolean {
  return getHeight(box) >= glyphHeight * MIN_LINE_HEIGHT && hasTextHeight(box);
}

function hasTextHeight(box: Box): boolean {
  return getHeight(box) >= MIN_TEXT_HEIGHT_PX && getHeight(box) <= MAX_TEXT_HEIGHT_PX;
}

/** Recursive XY-cut: splits at empty rows and wide empty columns until neither remains. */
function groupIntoLines(components: Component[], glyphHeight: number): Box[] {
  const cells = splitIntoRows(components).flatMap(row =>
    splitAtGaps(row, 'left', 'right', glyphHeight * MIN_COLUMN_GAP),
  );
  const groups = cells.length === 1 ? detachLeadingIcon(components, glyphHeight) : cells;
  return groups.length === 1
    ? detachTrailingCaption(components, glyphHeight).map(mergeBoxes)
    : groups.flatMap(group => groupIntoLines(group, glyphHeight));
}

/** Returns a box around each run of text on one line, in reading order. */
export function findTextBoxes(image: GrayImage): Box[] {
  const components = findComponents(image);
  const heights = components.filter(hasTextHeight).map(getHeight);
  if (heights.length === 0) {
    return [];
  }
  const [glyphHeight] = getQuantiles(heights, [GLYPH_HEIGHT_QUANTILE]);
  const glyphs = components.filter(component => !isGraphic(component, glyphHeight));
  return groupIntoLines(glyphs, glyphHeight).filter(box => hasLineHeight(box, glyphHeight));
}
