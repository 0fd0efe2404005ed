import { fitSize, type Point, rotateSize, type Size } from './zoom';

/** x and y, as the API sends them. */
type Corner = readonly [number, number];

/** The share of the viewport's height that the passages may fill. */
const MAX_HEIGHT_SHARE = 0.86;
/** The text column, as fractions of the page's width. It stays in view, so that whole lines can be read. */
const TEXT_COLUMN = [0.1, 0.9];

function getExtent(values: number[]) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return { centre: (minimum + maximum) / 2, length: maximum - minimum };
}

/**
 * Returns the point and the zoom at which all `corners` are in view, with the lines around them.
 * Positions are fractions of the stored page before `rotation`; scale 1 fits the page into `viewport`.
 */
export function computePassageFocus(
  corners: Corner[],
  page: Size & { rotation: number },
  viewport: Size,
): Point & { scale: number } {
  const isSideways = page.rotation % 180 !== 0;
  const horizontal = getExtent([...corners.map(([x]) => x), ...(isSideways ? [] : TEXT_COLUMN)]);
  const vertical = getExtent([...corners.map(([, y]) => y), ...(isSideways ? TEXT_COLUMN : [])]);
  const area = rotateSize({ width: horizontal.length, height: vertical.length }, page.rotation);
  const fittedPage = fitSize(rotateSize(page, page.rotation), viewport);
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
