import { cropText } from '../cropText';
import { equalizeContrast } from '../equalizeContrast';
import { eraseUnderline } from '../eraseUnderline';
import { findTextBoxes } from '../findTextBoxes';
import { hasDenseStrokes } from '../hasDenseStrokes';

function createImage(level, width = 400, height = 200) {
  return { width, height, pixels: new Uint8Array(width * height).fill(level) };
}

function fillRectangle(image, left, top, width, height, level) {
  for (let y = top; y < top + height; y++) {
    image.pixels.fill(level, y * image.width + left, y * image.width + left + width);
  }
}

/** Draws ten strokes in place of glyphs, and returns their box. */
function drawText(image, left, top, level) {
  for (let index = 0; index < 10; index++) {
    fillRectangle(image, left + index * 10, top, 4, 20, level);
  }
  return { left, top, right: left + 94, bottom: top + 20 };
}

describe('findTextBoxes', () => {
  it('finds dark text on the page and light text in a bubble', () => {
    const image = createImage(255);
    fillRectangle(image, 10, 80, 200, 80, 100);
    const expectedBoxes = [drawText(image, 30, 20, 0), drawText(image, 30, 110, 255)];

    expect(findTextBoxes(image)).toEqual(expectedBoxes);
  });

  it('splits a row at a wide gap', () => {
    const image = createImage(255);
    const expectedBoxes = [drawText(image, 20, 20, 0), drawText(image, 280, 20, 0)];

    expect(findTextBoxes(image)).toEqual(expectedBoxes);
  });

  it('separates gray text at the end of a line', () => {
    const image = createImage(255);
    const expectedBoxes = [drawText(image, 20, 20, 0), drawText(image, 128, 20, 120)];

    expect(findTextBoxes(image)).toEqual(expectedBoxes);
  });

  it('ignores the outline of a card', () => {
    const image = createImage(255);
    fillRectangle(image, 10, 10, 300, 120, 0);
    fillRectangle(image, 12, 12, 296, 116, 255);
    const expectedBoxes = [drawText(image, 30, 40, 0), drawText(image, 30, 70, 0)];

    expect(findTextBoxes(image)).toEqual(expectedBoxes);
  });

  it('keeps two lines whole beside an icon that spans both', () => {
    const image = createImage(255);
    fillRectangle(image, 20, 50, 10, 30, 0);
    const expectedBoxes = [drawText(image, 40, 40, 0), drawText(image, 40, 70, 0)];

    expect(findTextBoxes(image).slice(1)).toEqual(expectedBoxes);
  });

  it('ignores a faint wallpaper pattern', () => {
    const image = createImage(235);
    drawText(image, 30, 20, 200);

    expect(findTextBoxes(image)).toEqual([]);
  });
});

describe('cropText', () => {
  it.each([
    [120, 230],
    [255, 100],
  ])('turns text of level %i on level %i into black on white', (textLevel, backgroundLevel) => {
    const image = createImage(backgroundLevel);

    const { lineImage } = cropText(image, drawText(image, 30, 20, textLevel));

    expect([...lineImage.pixels.subarray(2, 6)]).toEqual([0, 0, 255, 255]);
  });
});

describe('eraseUnderline', () => {
  it('erases a long rule under the text', () => {
    const [image, expectedImage] = [createImage(255, 94, 24), createImage(255, 94, 24)];
    drawText(expectedImage, 0, 0, 0);
    drawText(image, 0, 0, 0);
    fillRectangle(image, 0, 22, 94, 2, 0);

    expect(eraseUnderline(image)).toEqual(expectedImage);
  });

  it('keeps the bottom stroke of a Chinese character', () => {
    const image = createImage(255, 94, 24);
    fillRectangle(image, 0, 22, 24, 2, 0);

    expect(eraseUnderline(image)).toEqual(image);
  });
});

describe('equalizeContrast', () => {
  it('makes gray text beside black text black', () => {
    const [image, expectedImage] = [createImage(255), createImage(255)];
    drawText(image, 0, 0, 0);
    drawText(image, 100, 0, 170);
    drawText(expectedImage, 0, 0, 0);
    drawText(expectedImage, 100, 0, 0);

    expect(equalizeContrast(image)).toEqual(expectedImage);
  });

  it('leaves compression noise faint', () => {
    const image = createImage(255);
    drawText(image, 0, 0, 230);

    expect(equalizeContrast(image)).toEqual(image);
  });
});

describe('hasDenseStrokes', () => {
  it.each([
    [false, 3],
    [true, 4],
  ])('is %s for %i stacked strokes', (expectedResult, strokeCount) => {
    const image = createImage(255, 94, 24);
    for (let index = 0; index < strokeCount; index++) {
      fillRectangle(image, 0, index * 6, 20, 2, 0);
    }

    expect(hasDenseStrokes(image)).toBe(expectedResult);
  });
});
