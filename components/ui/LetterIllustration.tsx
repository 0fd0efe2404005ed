import { View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { fonts, shadows, useTheme } from './theme';

const PAGE_WIDTH = 160;
const PAGE_HEIGHT = 226;
const MARGIN = 16;

// Each line of print is [x, y, width].
const PRINT_LINES = [
  [MARGIN, 42, 44],
  [MARGIN, 50, 34],
  [MARGIN, 58, 40],
  [100, 68, 44],
  [MARGIN, 104, 56],
  [MARGIN, 116, 128],
  [MARGIN, 125, 122],
  [MARGIN, 134, 126],
  [MARGIN, 143, 70],
  [MARGIN, 158, 52],
  [MARGIN, 196, 60],
] as const;

const SIGNATURE_PATH =
  'M18 188c3-12 7-20 9-18s-3 14-1 15 6-10 9-9-1 9 2 9 4-7 7-7 0 7 4 6 10-15 7-16-5 15 0 17 12-6 22-5';

interface LetterIllustrationProps {
  width?: number;
  /** Marks one passage with the highlighter. */
  isHighlighted?: boolean;
}

/** A dismissal letter in A4 proportions. Its subject is German in both languages, as on paper. */
export function LetterIllustration({ width = PAGE_WIDTH, isHighlighted }: LetterIllustrationProps) {
  const { colors } = useTheme();
  const height = (width * PAGE_HEIGHT) / PAGE_WIDTH;
  return (
    <View
      aria-hidden
      style={{
        width,
        height,
        borderRadius: 3,
        backgroundColor: colors.paper,
        boxShadow: shadows.floating,
      }}
    >
      <Svg width={width} height={height} viewBox={`0 0 ${PAGE_WIDTH} ${PAGE_HEIGHT}`}>
        <G fill={colors.penInk}>
          <Rect x={MARGIN} y={17} width={11} height={11} rx={3} />
          <Rect x={31} y={18} width={42} height={4} rx={2} />
          <Rect x={31} y={24.5} width={26} height={2.5} rx={1.25} opacity={0.45} />
        </G>
        <SvgText x={MARGIN} y={93} fontFamily={fonts.serif} fontSize={13} fill={colors.paperInk}>
          Kündigung
        </SvgText>
        {isHighlighted && (
          <G fill={colors.accent} opacity={0.8}>
            <Rect x={78} y={122.5} width={63} height={8} rx={1.5} />
            <Rect x={MARGIN - 2} y={131.5} width={30} height={8} rx={1.5} />
          </G>
        )}
        <G fill={colors.paperInk} opacity={0.24}>
          {PRINT_LINES.map(([x, y, lineWidth]) => (
            <Rect key={y} x={x} y={y} width={lineWidth} height={3} rx={1.5} />
          ))}
        </G>
        <Path
          d={SIGNATURE_PATH}
          fill="none"
          stroke={colors.penInk}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
