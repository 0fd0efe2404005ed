import { clampOffset, fitSize, NO_ZOOM, rotatePoint, scaleZoom } from './zoom';

const viewport = { width: 400, height: 800 };

test('a landscape image fits the width of a portrait viewport', () => {
  expect(fitSize({ width: 2000, height: 1000 }, viewport)).toEqual({ width: 400, height: 200 });
});

test('a quarter turn moves a point from the top to the right', () => {
  const { x, y } = rotatePoint({ x: 0, y: -10 }, 90);

  expect([x, y]).toEqual([expect.closeTo(10), expect.closeTo(0)]);
});

test('scaling keeps the content under the anchor in place', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 200 }, viewport)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test.each([
  [0.2, 1],
  [50, 6],
])('a factor of %d ends at scale %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 200, y: 400 }, viewport).scale).toBe(expectedScale);
});

test('content stops at the edge, and stays centred on an axis where it fits', () => {
  const zoom = clampOffset({ scale: 2, x: 900, y: 50 }, { width: 400, height: 200 }, viewport);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
