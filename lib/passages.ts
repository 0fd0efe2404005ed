import { clamp } from './clamp';
import { fitSize, type Point, rotateSize, type Size } from './zoom';

/** x and y, as the API sends them. */
type Corner = readonly [number, number];
/** Clockwise from the top left, as the text is read. */
type Quadrilateral = Corner[];

/** The share of the viewport's height that the passages may fill. */
const MAX_HEIGHT_SHARE = 0.86;
/** The share of a page's width that its text takes at most. */
const MAX_TEXT_WIDTH = 0.86;
/** The height of a line on the screen, in points, whatever the camera's distance was. */
const READABLE_LINE_HEIGHT = 16;
/** The space that stays beside a passage and the outermost text, in line heights. */
const TEXT_MARGIN = 1;

interface MarkedPage extends Size {
  rotation: number;
  /** Every known passage of the page. They show where its text is, and how large. */
  allPassages: Quadrilateral[];
}

interface PassageView {
  viewport: Size;
  /** The space around the page at scale 1. */
  margin: number;
}

function getExtent(values: number[]) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  return { centre: (minimum + maximum) / 2, length: maximum - minimum };
}

/** Returns the passages' median height in pixels, which ignores the signature and the letterhead. */
export function measureLineHeight({ allPassages, width, height }: MarkedPage): number {
  const heights = allPassages
    .map(([topLeft = [0, 0], , , bottomLeft = topLeft]) =>
      Math.hypot((topLeft[0] - bottomLeft[0]) * width, (topLeft[1] - bottomLeft[1]) * height),
    )
    .sort((first, second) => first - second);
  return heights[Math.floor((heights.length - 1) / 2)] ?? height;
}

/** Returns the positions of `passages` along the lines, and the ends of the context around them. */
function listLinePositions(passages: Quadrilateral[], page: MarkedPage, viewportWidth: number) {
  const axis = page.rotation % 180 === 0 ? 0 : 1;
  const listPositions = (items: Quadrilateral[]) => items.flat().map((corner) => corner[axis]);
  const lineHeight = measureLineHeight(page) / rotateSize(page, page.rotation).width;
  const contextWidth = Math.min(
    MAX_TEXT_WIDTH,
    (viewportWidth / READABLE_LINE_HEIGHT) * lineHeight,
  );
  const margin = TEXT_MARGIN * lineHeight;
  const positions = listPositions(passages);

  // The context follows the passages, but stays on the text.
  const text = getExtent(listPositions(page.allPassages));
  const maxOffset = Math.max(0, (text.length - contextWidth) / 2 + margin);
  const centre = clamp(
    getExtent(positions).centre,
    text.centre - maxOffset,
    text.centre + maxOffset,
  );
  const paddedPositions = positions.flatMap((position) => [position - margin, position + margin]);
  return [...paddedPositions, centre - contextWidth / 2, centre + contextWidth / 2];
}

/**
 * Returns the point and the zoom at which all `passages` are in view, with the text around them.
 * Positions are fractions of the stored page before `rotation`.
 */
export function computePassageFocus(
  passages: Quadrilateral[],
  page: MarkedPage,
  { viewport, margin }: PassageView,
): Point & { scale: number } {
  const isSideways = page.rotation % 180 !== 0;
  const linePositions = listLinePositions(passages, page, viewport.width);
  const horizontal = getExtent(isSideways ? passages.flat().map(([x]) => x) : linePositions);
  const vertical = getExtent(isSideways ? linePositions : passages.flat().map(([, y]) => y));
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
export function padQuadrilateral(corners: Quadrilateral, page: Size, padding: number): Point[] {
  const points = corners.map(([x, y]) => ({ x: x * page.width, y: y * page.height }));
  return points.map((point, index) => {
    const neighbours = points.filter((_, otherIndex) => (otherIndex + index) % 2 === 1);
    return neighbours.reduce((padded, neighbour) => {
      const angle = Math.atan2(point.y - neighbour.y, point.x - neighbour.x);
      return { x: padded.x + padding * Math.cos(angle), y: padded.y + padding * Math.sin(angle) };
    }, point);
  });
}
