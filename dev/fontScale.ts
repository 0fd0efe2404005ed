// Emulates the system's text size, which react-native-web fixes at 1.
import { Dimensions, type TextProps } from 'react-native';

import { FONT_SCALE_KEY } from './adapters/deviceState';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
const SCALED_TEXT_STYLE = `[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/** The scaling props never reach the DOM, so they are read from React's tree. */
function getMaxScale(element: Element): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = entry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleLength(length: string, scale: number): string {
  return length === 'normal' ? length : `${parseFloat(length) * scale}px`;
}

function scaleTextElements(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const element of elements) element.removeAttribute('data-scaled');

  // Nested text inherits its size, so all elements are measured before one is scaled.
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, scale));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, scale));
    element.setAttribute('data-scaled', '');
  }
}

/** Call it before the first render, so that its `Dimensions` listener precedes the components'. */
export function installFontScaleEmulation(): void {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  if (fontScale === 1) return;

  Object.assign(Dimensions.get('window'), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  document.head.append(
    Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_STYLE }),
  );
  // A resize can change a text's variant without adding or removing an element.
  const scaleText = () => scaleTextElements(fontScale);
  window.addEventListener('resize', () => requestAnimationFrame(scaleText));
  new MutationObserver(scaleText).observe(document.body, { childList: true, subtree: true });
}
