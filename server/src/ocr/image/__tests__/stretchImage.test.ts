import { stretchImage } from '../stretchImage';

it('interpolates between the pixels of each row', () => {
  const image = { pixels: Uint8Array.of(0, 100, 200, 40, 20, 0), width: 3, height: 2 };

  expect(stretchImage(image, 2)).toEqual({
    pixels: Uint8Array.of(0, 50, 100, 150, 40, 30, 20, 10),
    width: 4,
    height: 2,
  });
});
