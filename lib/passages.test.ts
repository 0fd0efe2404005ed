import { computePassageFocus, padQuadrilateral } from './passages';

// At scale 1, the upright page is 200 by 400 points.
const VIEW = { viewport: { width: 400, height: 420 }, margin: 10 };
const UPRIGHT_PAGE = { width: 1000, height: 2000, rotation: 0 };

function buildBox(left: number, top: number, right: number, bottom: number): [number, number][] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

// Their lines are 20 pixels high, which is 4 points at scale 1.
const WORD = buildBox(0.2, 0.3, 0.25, 0.31);
const LINE = buildBox(0.1, 0.5, 0.9, 0.51);
const NEAR_PAGE = { ...UPRIGHT_PAGE, allPassages: [WORD, LINE] };

test('a word is zoomed until its line is 16 points high', () => {
  expect(computePassageFocus([WORD], NEAR_PAGE, VIEW).scale).toBeCloseTo(4);
});

test('the view follows a word up to the start of the text', () => {
  expect(computePassageFocus([WORD], NEAR_PAGE, VIEW)).toMatchObject({
    x: expect.closeTo(0.33),
    y: expect.closeTo(0.305),
  });
});

test('a photo from a distance is zoomed further, to wherever its text lies', () => {
  const word = buildBox(0.6, 0.4, 0.65, 0.405);
  const line = buildBox(0.6, 0.45, 0.8, 0.455);
  const signature = buildBox(0.6, 0.5, 0.7, 0.55);
  const page = { ...UPRIGHT_PAGE, allPassages: [signature, word, line] };

  expect(computePassageFocus([word], page, VIEW)).toMatchObject({
    x: expect.closeTo(0.7),
    scale: expect.closeTo(8),
  });
});

test('the lines of a page that lies on its side run along the stored y axis', () => {
  const [word = [], line = []] = [WORD, LINE].map((box) =>
    box.map(([x, y]): [number, number] => [y, 1 - x]),
  );
  const page = { width: 2000, height: 1000, rotation: 90, allPassages: [word, line] };

  expect(computePassageFocus([word], page, VIEW)).toEqual({
    x: expect.closeTo(0.305),
    y: expect.closeTo(0.67),
    scale: expect.closeTo(4),
  });
});

test('a passage that fills its line stays in view', () => {
  expect(computePassageFocus([LINE], NEAR_PAGE, VIEW)).toMatchObject({
    x: expect.closeTo(0.5),
    scale: expect.closeTo(2.38),
  });
});

test('passages at both ends of the page show the whole page', () => {
  const passages = [buildBox(0.1, 0.02, 0.5, 0.04), buildBox(0.1, 0.96, 0.5, 0.98)];

  expect(computePassageFocus(passages, NEAR_PAGE, VIEW).scale).toBe(1);
});

test('padding moves every side outwards', () => {
  const points = padQuadrilateral(buildBox(0.1, 0.1, 0.5, 0.2), UPRIGHT_PAGE, 10);

  expect(points.map(({ x, y }) => [Math.round(x), Math.round(y)])).toEqual([
    [90, 190],
    [510, 190],
    [510, 410],
    [90, 410],
  ]);
});
