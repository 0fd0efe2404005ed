import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Polygon } from 'react-native-svg';

import { getPagePath } from '@/api/filePaths';
import type { CasePage, CaseView, Evidence } from '@/api/generated';
import { IMAGE_MARGIN, ZoomableImage } from '@/components/documents/ZoomableImage';
import { useTheme } from '@/components/ui';
import { computePassageFocus, measureLineHeight, padQuadrilateral } from '@/lib/passages';
import type { Size } from '@/lib/zoom';

const HIGHLIGHT_OPACITY = 0.3;
// In line heights.
const HIGHLIGHT_PADDING = 0.08;
const HIGHLIGHT_BORDER_WIDTH = 0.08;

interface PassageViewerProps {
  caseView: CaseView;
  page: CasePage;
  /** Entries of other pages are ignored. At least one must be on `page`. */
  evidence: Evidence[];
}

/** Fills its parent with the upright page, zoomed to its highlighted passages. */
export function PassageViewer({ caseView, page, evidence }: PassageViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [viewport, setViewport] = useState<Size | null>(null);
  const { width, height } = page;
  const listPolygons = (entries: Evidence[]) =>
    entries.filter(({ pageId }) => pageId === page.id).map(({ corners }) => corners);
  const polygons = listPolygons(evidence);
  const markedPage = {
    ...page,
    allPassages: listPolygons(caseView.analysis?.evidence ?? evidence),
  };
  const lineHeight = measureLineHeight(markedPage);
  // Two facts can share a passage.
  const pointLists = new Set(
    polygons.map((corners) =>
      padQuadrilateral(corners, page, HIGHLIGHT_PADDING * lineHeight)
        .map(({ x, y }) => `${x},${y}`)
        .join(' '),
    ),
  );

  return (
    <View
      testID="passage-viewer"
      style={styles.viewer}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setViewport(layout)}
    >
      <ZoomableImage
        key={page.id}
        path={getPagePath(caseView.id, page.id)}
        label={t('evidence.pageLabel')}
        size={page}
        rotation={page.rotation}
        focus={
          viewport
            ? computePassageFocus(polygons, markedPage, { viewport, margin: IMAGE_MARGIN })
            : undefined
        }
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <G
            fillOpacity={HIGHLIGHT_OPACITY}
            fill={colors.accent}
            stroke={colors.highlightBorder}
            strokeWidth={HIGHLIGHT_BORDER_WIDTH * lineHeight}
            strokeLinejoin="round"
          >
            {[...pointLists].map((points) => (
              <Polygon key={points} testID="highlight" points={points} />
            ))}
          </G>
        </Svg>
      </ZoomableImage>
    </View>
  );
}

const styles = StyleSheet.create({ viewer: { flex: 1 } });
