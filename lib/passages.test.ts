import { computePassageFocus, padQuadrilateral } from './passages';

const VIEWPORT = { width: 400, height: 400 };
const UPRIGHT_PAGE = { width: 1000, height: 2000, rotation: 0 };

test('a single word is shown within its whole line', () => {
  const focus = computePassageFocus(
    [
      [0.2, 0.3],
      [0.25, 0.32],
    ],
    UPRIGHT_PAGE,
    VIEWPORT,
  );

  expect(focus).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(0.31),
    scale: expect.closeTo(2.5),
  });
});

test('the lines of a page that lies on its side run along the stored y axis', () => {
  const page = { width: 2000, height: 1000, rotation: 90 };

  const focus = computePassageFocus(
    [
      [0.3, 0.2],
      [0.32, 0.25],
    ],
    page,
    VIEWPORT,
  );

  expect(focus).toEqual({
    x: expect.closeTo(0.31),
    y: expect.closeTo(0.5),
    scale: expect.closeTo(2.5),
  });
});

test('a passage in the margin widens the view', () => {
  const focus = computePassageFocus(
    [
      [0, 0.3],
      [0.2, 0.32],
    ],
    UPRIGHT_PAGE,
    VIEWPORT,
  );

  expect(focus).toMatchObject({ x: expect.closeTo(0.45), scale: expect.closeTo(2.22) });
});

test('passages at both ends of the page show the whole page', () => {
  expect(
    computePassageFocus(
      [
        [0.1, 0.02],
        [0.5, 0.98],
      ],
      UPRIGHT_PAGE,
      VIEWPORT,
    ).scale,
  ).toBe(1);
});

test('padding moves every side outwards', () => {
  const points = padQuadrilateral(
    [
      [0.1, 0.1],
      [0.5, 0.1],
      [0.5, 0.2],
      [0.1, 0.2],
    ],
    UPRIGHT_PAGE,
    10,
  );

  expect(points.map(({ x, y }) => [Math.round(x), Math.round(y)])).toEqual([
    [90, 190],
    [510, 190],
    [510, 410],
    [90, 410],
  ]);
});
