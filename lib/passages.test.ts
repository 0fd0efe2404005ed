import { computePassageFocus } from './passages';

const VIEWPORT = { width: 400, height: 400 };
const UPRIGHT_PAGE = { width: 1000, height: 2000, rotation: 0 };

test('a long line is centred and fills most of the width', () => {
  const focus = computePassageFocus(
    [
      [0.1, 0.3],
      [0.96, 0.32],
    ],
    UPRIGHT_PAGE,
    VIEWPORT,
  );

  expect(focus).toEqual({
    x: expect.closeTo(0.53),
    y: expect.closeTo(0.31),
    scale: expect.closeTo(2),
  });
});

test('a line on a page that lies on its side gets the same zoom', () => {
  const page = { width: 2000, height: 1000, rotation: 90 };

  expect(
    computePassageFocus(
      [
        [0.3, 0.1],
        [0.32, 0.96],
      ],
      page,
      VIEWPORT,
    ).scale,
  ).toBeCloseTo(2);
});

test('a single word keeps the text around it in view', () => {
  expect(
    computePassageFocus(
      [
        [0.5, 0.3],
        [0.55, 0.32],
      ],
      UPRIGHT_PAGE,
      VIEWPORT,
    ).scale,
  ).toBeCloseTo(3.33);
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
