import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { type ColorName, useTheme } from './theme';

const COLUMN_COUNT = 7;
const DAY_COUNT = 21;
const DEADLINE_INDEX = DAY_COUNT - 1;

// In view box units. Each dot sits in the middle of a square cell.
const CELL_SIZE = 12;
const DOT_RADIUS = 4;
const HALO_RADIUS = 5.4;
const RING_WIDTH = 1.2;
const VIEW_BOX_WIDTH = COLUMN_COUNT * CELL_SIZE;
const VIEW_BOX_HEIGHT = (DAY_COUNT / COLUMN_COUNT) * CELL_SIZE;

const WIDTHS = { logo: 42, card: 84, banner: 147, hero: 294 };

const GRID_TONES = {
  surface: { day: 'primary', today: 'accent' },
  surfaceUrgent: { day: 'danger', today: 'accent' },
  banner: { day: 'onBanner', today: 'accent' },
  bannerUrgent: { day: 'onBanner', today: 'onBanner' },
} as const satisfies Record<string, { day: ColorName; today: ColorName }>;

interface DayGridProps {
  daysLeft: number;
  size: keyof typeof WIDTHS;
  /** Named for what the grid is drawn on. */
  tone: keyof typeof GRID_TONES;
}

/** Three weeks as dots, counted back from the deadline. Decorative: show the days as text too. */
export function DayGrid({ daysLeft, size, tone }: DayGridProps) {
  const { colors } = useTheme();
  const dayColor = colors[GRID_TONES[tone].day];
  const todayColor = colors[GRID_TONES[tone].today];
  const todayIndex = Math.max(DEADLINE_INDEX - daysLeft, 0);

  function renderDay(index: number) {
    const center = {
      cx: ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE,
      cy: (Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_SIZE,
    };
    if (index === todayIndex) {
      return (
        <G key={index} fill={todayColor}>
          <Circle {...center} r={HALO_RADIUS} opacity={0.3} />
          <Circle {...center} r={DOT_RADIUS} />
        </G>
      );
    }
    const shape =
      index === DEADLINE_INDEX
        ? {
            r: DOT_RADIUS - RING_WIDTH / 2,
            fill: 'none',
            stroke: dayColor,
            strokeWidth: RING_WIDTH,
          }
        : { r: DOT_RADIUS, fill: dayColor };
    return <Circle key={index} {...center} {...shape} opacity={index < todayIndex ? 0.22 : 0.93} />;
  }

  return (
    <View
      aria-hidden
      style={{
        width: WIDTHS[size],
        maxWidth: '100%',
        flexShrink: 1,
        aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT,
      }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        {Array.from({ length: DAY_COUNT }, (_, index) => renderDay(index))}
      </Svg>
    </View>
  );
}
