import { type ColorName, themes, tones } from './theme';

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...Object.values(tones)
    .filter(({ background }) => background !== 'bannerOverlay') // Translucent.
    .map(({ foreground, background }): [ColorName, ColorName] => [foreground, background]),
  ['text', 'background'],
  ['text', 'surfaceSelected'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['primary', 'background'],
  ['danger', 'background'],
  ['onDanger', 'danger'],
  ['onBannerMuted', 'banner'],
  ['onBannerUrgentMuted', 'bannerUrgent'],
];

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    const luminances = [colors[foreground], colors[background]].map(computeLuminance);

    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(4.5);
  });
});
