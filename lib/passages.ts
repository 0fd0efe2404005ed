import { fitSize, type Point, rotateSize, type Size } from './zoom';

/** The share of the viewport that a passage may fill. */
const PASSAGE_FILL = 0.86;
/** A short passage is shown with at least this share of the page's width, for context. */
const MIN_VISIBLE_WIDTH = 0.6;

function getExtent(values: number[]) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return { centre: (minimum + maximum) / 2, length: maximum - minimum };
}

/**
 * Returns the centre of `corners` and the zoom at which all of them are in view.
 * `corners` are fractions of the stored page before `rotation`; scale 1 fits the page into `viewport`.
 */
export function computePassageFocus(
  corners: readonly (readonly [number, number])[],
  page: Size & { rotation: number },
  viewport: Size,
): Point & { scale: number } {
  const horizontal = getExtent(corners.map(([x]) => x));
  const vertical = getExtent(corners.map(([, y]) => y));
  const passage = rotateSize({ width: horizontal.length, height: vertical.length }, page.rotation);
  const fittedPage = fitSize(rotateSize(page, page.rotation), viewport);
  const scale = Math.min(
    viewport.width / (Math.max(passage.width / PASSAGE_FILL, MIN_VISIBLE_WIDTH) * fittedPage.width),
    viewport.height / ((passage.height / PASSAGE_FILL) * fittedPage.height),
  );
  return { x: horizontal.centre, y: vertical.centre, scale: Math.max(1, scale) };
}
