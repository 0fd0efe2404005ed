import { computePassageFocus, padQuadrilateral } from './passages';

// At scale 1, the upright page is 200 by 400 points.
const VIEW = { viewport: { width: 430, height: 420 }, margin: 10, contextLength: 36 };
const UPRIGHT_PAGE = { width: 1000, height: 2000, rotation: 0 };

function buildBox(left: number, top: number, right: number, bottom: number): [number, number][] {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

const WORD = buildBox(0.2, 0.3, 0.25, 0.32);
const LINE = buildBox(0.11, 0.5, 0.89, 0.52);
const NEAR_PAGE = { ...UPRIGHT_PAGE, allPassages: [WORD, LINE] };

test('a single word is shown within its whole line', () => {
  expect(computePassageFocus([WORD], NEAR_PAGE, VIEW)).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(0.31),
    scale: expect.closeTo(2.5),
  });
});

test('a photo from a distance is zoomed to the text, wherever that lies', () => {
  const word = buildBox(0.6, 0.4, 0.65, 0.405);
  const line = buildBox(0.56, 0.45, 0.84, 0.455);
  const signature = buildBox(0.56, 0.5, 0.7, 0.55);
  const page = { ...UPRIGHT_PAGE, allPassages: [signature, word, line] };

  expect(computePassageFocus([word], page, VIEW)).toMatchObject({
    x: expect.closeTo(0.7),
    scale: expect.closeTo(5.97),
  });
});

test('the lines of a page that lies on its side run along the stored y axis', () => {
  const [word = [], line = []] = [WORD, LINE].map((box) =>
    box.map(([x, y]): [number, number] => [y, 1 - x]),
  );
  const page = { width: 2000, height: 1000, rotation: 90, allPassages: [word, line] };

  expect(computePassageFocus([word], page, VIEW)).toEqual({
    x: expect.closeTo(0.31),
    y: expect.closeTo(0.5),
    scale: expect.closeTo(2.5),
  });
});

test('a close-up follows the passage up to the margin', () => {
  const focus = computePassageFocus([WORD], NEAR_PAGE, { ...VIEW, contextLength: 12.5 });

  expect(focus).toMatchObject({ x: expect.closeTo(0.32), scale: expect.closeTo(4.3) });
});

test('a passage that is longer than the context stays in view', () => {
  const focus = computePassageFocus([LINE], NEAR_PAGE, { ...VIEW, contextLength: 12.5 });

  expect(focus).toMatchObject({ x: expect.closeTo(0.5), scale: expect.closeTo(2.756) });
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
