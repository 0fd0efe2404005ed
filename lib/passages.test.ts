import { computePassageFocus, padQuadrilateral } from './passages';

const VIEW = { viewport: { width: 430, height: 420 }, margin: 10, contextWidth: 0.86 };
const UPRIGHT_PAGE = { width: 1000, height: 2000, rotation: 0 };

test('a single word is shown within its whole line', () => {
  const focus = computePassageFocus(
    [
      [0.2, 0.3],
      [0.25, 0.32],
    ],
    UPRIGHT_PAGE,
    VIEW,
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
    VIEW,
  );

  expect(focus).toEqual({
    x: expect.closeTo(0.31),
    y: expect.closeTo(0.5),
    scale: expect.closeTo(2.5),
  });
});

test('a close-up follows the passage up to the margin', () => {
  const focus = computePassageFocus(
    [
      [0.2, 0.3],
      [0.25, 0.32],
    ],
    UPRIGHT_PAGE,
    { ...VIEW, contextWidth: 0.5 },
  );

  expect(focus).toMatchObject({ x: expect.closeTo(0.32), scale: expect.closeTo(4.3) });
});

test('a passage in the margin widens the view', () => {
  const focus = computePassageFocus(
    [
      [0, 0.3],
      [0.2, 0.32],
    ],
    UPRIGHT_PAGE,
    VIEW,
  );

  expect(focus).toMatchObject({ x: expect.closeTo(0.465), scale: expect.closeTo(2.31) });
});

test('passages at both ends of the page show the whole page', () => {
  expect(
    computePassageFocus(
      [
        [0.1, 0.02],
        [0.5, 0.98],
      ],
      UPRIGHT_PAGE,
      VIEW,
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
