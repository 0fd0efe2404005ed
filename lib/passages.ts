import { fitSize, type Point, rotateSize, type Size } from './zoom';

/** x and y, as the API sends them. */
type Corner = readonly [number, number];

/** The share of the viewport's height that the passages may fill. */
const MAX_HEIGHT_SHARE = 0.86;
/** The share of a page's width that its text takes at most. */
export const TEXT_WIDTH = 0.86;

interface PassageView {
  viewport: Size;
  /** The space around the page at scale 1. */
  margin: number;
  /** The share of the page's width that is shown around a shorter passage; at most `TEXT_WIDTH`. */
  contextWidth: number;
}

function getExtent(values: number[]) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return { centre: (minimum + maximum) / 2, length: maximum - minimum };
}

/** Returns `positions` and the ends of a span of `contextWidth` around them that avoids the page's margins. */
function addContext(positions: number[], contextWidth: number): number[] {
  const maxOffset = (TEXT_WIDTH - contextWidth) / 2;
  const centre = Math.min(0.5 + maxOffset, Math.max(0.5 - maxOffset, getExtent(positions).centre));
  return [...positions, centre - contextWidth / 2, centre + contextWidth / 2];
}

/**
 * Returns the point and the zoom at which all `corners` are in view, with the text around them.
 * Positions are fractions of the stored page before `rotation`.
 */
export function computePassageFocus(
  corners: Corner[],
  page: Size & { rotation: number },
  { viewport, margin, contextWidth }: PassageView,
): Point & { scale: number } {
  const isSideways = page.rotation % 180 !== 0;
  const xValues = corners.map(([x]) => x);
  const yValues = corners.map(([, y]) => y);
  const horizontal = getExtent(isSideways ? xValues : addContext(xValues, contextWidth));
  const vertical = getExtent(isSideways ? addContext(yValues, contextWidth) : yValues);
  const area = rotateSize({ width: horizontal.length, height: vertical.length }, page.rotation);
  const fittedPage = fitSize(rotateSize(page, page.rotation), {
    width: viewport.width - 2 * margin,
    height: viewport.height - 2 * margin,
  });
  const scale = Math.min(
    viewport.width / (area.width * fittedPage.width),
    (viewport.height * MAX_HEIGHT_SHARE) / (area.height * fittedPage.height),
  );
  return { x: horizontal.centre, y: vertical.centre, scale: Math.max(1, scale) };
}

/** Returns a quadrilateral in the page's pixels, with each side moved outwards by `padding` pixels. */
export function padQuadrilateral(corners: Corner[], page: Size, padding: number): Point[] {
  const points = corners.map(([x, y]) => ({ x: x * page.width, y: y * page.height }));
  return points.map((point, index) => {
    const neighbours = points.filter((_, otherIndex) => (otherIndex + index) % 2 === 1);
    return neighbours.reduce((padded, neighbour) => {
      const angle = Math.atan2(point.y - neighbour.y, point.x - neighbour.x);
      return { x: padded.x + padding * Math.cos(angle), y: padded.y + padding * Math.sin(angle) };
    }, point);
  });
}
