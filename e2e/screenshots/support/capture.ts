import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { listAccessibilityViolations } from '../../support/accessibility';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

/** Hides the badge that Metro shows while it rebuilds. */
export const SCREENSHOT_STYLE = '.__expo_fast_refresh { display: none }';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_HEIGHT = 6000;
const LAYOUT_DELAY_MS = 250;

const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');
const REGULAR_TEXT_VARIANTS = [
  { name: '390-light', viewport: REGULAR_VIEWPORT, colorScheme: 'light' },
  { name: '390-dark', viewport: REGULAR_VIEWPORT, colorScheme: 'dark' },
  { name: '320-dark', viewport: SMALL_VIEWPORT, colorScheme: 'dark' },
  { name: '320-light', viewport: SMALL_VIEWPORT, colorScheme: 'light' },
] as const;
const LARGE_TEXT_VARIANTS = [
  { name: '390-light-large', viewport: REGULAR_VIEWPORT, colorScheme: 'light' },
] as const;

/** The axe rules whose result depends on the colour scheme. */
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];

/** The `metadata` of a Playwright project. */
export interface ProjectSettings {
  language: string;
  isLargeText: boolean;
}

/**
 * Chromium drops the change event of a media query whose `matches` is read before the event's
 * frame, and every render reads it. Reading from a fresh query keeps the scheme switch reliable.
 */
export async function preserveMediaQueryEvents(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (query) =>
      Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
  });
}

/** Covers the re-render and the layout callbacks after a change, which have no event. */
async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Returns the height that is scrolled out of view in the open sheet, or else on the screen. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const dialog = [...document.querySelectorAll('[role=dialog]')].at(-1);
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) => !dialog || element.contains(dialog) || dialog.contains(element))
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflows);
  });
}

/** Adds the overflow to the viewport's height, and returns whether there was any. */
async function growViewport(page: Page): Promise<boolean> {
  const { width, height } = page.viewportSize()!;
  const overflow = await measureOverflow(page);
  await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_HEIGHT) });
  return overflow > 0;
}

async function resizeToContent(page: Page, viewport: typeof REGULAR_VIEWPORT): Promise<void> {
  await page.setViewportSize(viewport);
  await waitForLayout(page);
  if (!(await growViewport(page))) return;
  // A taller screen can show decoration that a short one leaves out.
  await waitForLayout(page);
  await growViewport(page);
}

/** Saves the page as `<language>-<variant>/<name>.png` and scans it with axe. */
export async function captureState(
  page: Page,
  { language, isLargeText }: ProjectSettings,
  name: string,
): Promise<void> {
  let previousViewport;
  for (const variant of isLargeText ? LARGE_TEXT_VARIANTS : REGULAR_TEXT_VARIANTS) {
    if (!VARIANT_PATTERN.test(variant.name)) continue;
    const isNewViewport = variant.viewport !== previousViewport;
    previousViewport = variant.viewport;
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    if (isNewViewport) await resizeToContent(page, variant.viewport);
    await waitForLayout(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${language}-${variant.name}`, `${name}.png`),
      style: SCREENSHOT_STYLE,
    });
    if (isLargeText || variant.viewport !== REGULAR_VIEWPORT) continue;
    const ruleIds = isNewViewport ? undefined : COLOR_RULE_IDS;
    const violations = await listAccessibilityViolations(page, ruleIds);
    expect.soft(violations, `Accessibility of ${name} (${variant.name})`).toEqual([]);
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
}
