import { FULL_AREA, moveCorner, rotateArea, toPixelRectangle } from './cropArea';

const TOP_LEFT = { horizontal: 'left', vertical: 'top' } as const;

test('a corner cannot leave the image', () => {
  expect(moveCorner(FULL_AREA, TOP_LEFT, -0.5, 0.25)).toEqual({ ...FULL_AREA, top: 0.25 });
});

test('a corner stops before the opposite one', () => {
  expect(moveCorner(FULL_AREA, TOP_LEFT, 2, 2)).toEqual({ ...FULL_AREA, left: 0.8, top: 0.8 });
});

test('the top half becomes the right half after a clockwise rotation', () => {
  expect(rotateArea({ ...FULL_AREA, bottom: 0.5 })).toEqual({ ...FULL_AREA, left: 0.5 });
});

test('rounding never pushes the rectangle past the image', () => {
  const area = { ...FULL_AREA, left: 0.5, top: 0.5 };

  expect(toPixelRectangle(area, { width: 101, height: 51 })).toEqual({
    originX: 51,
    originY: 26,
    width: 50,
    height: 25,
  });
});
