import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import {
  Badge,
  Card,
  IconButton,
  spacing,
  Text,
  useIsNarrowScreen,
  useTheme,
} from '@/components/ui';
import type { DraftPage } from '@/store/drafts/draft';

import { PageThumbnail } from './PageThumbnail';
import { openPageEditor } from './routes';

interface PageTileProps {
  draftId: string;
  page: DraftPage;
  pageNumber: number;
  /** Of the picture's area. */
  aspectRatio: number;
  isRefused: boolean;
  onOpenMenu: () => void;
}

export function PageTile(props: PageTileProps) {
  const { draftId, page, pageNumber, aspectRatio, isRefused, onOpenMenu } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasRoomForCrop = !useIsNarrowScreen();
  const problem = page.kind === 'stored' ? page.problem : null;
  const openEditor = () => openPageEditor(draftId, page.id);

  return (
    <Card style={[styles.tile, isRefused && { borderColor: colors.danger }]}>
      <Sortable.Handle>
        <Sortable.Touchable onTap={page.kind === 'image' ? openEditor : onOpenMenu}>
          <View
            testID={`page-picture-${pageNumber}`}
            style={[styles.picture, { aspectRatio, backgroundColor: colors.surfaceMuted }]}
          >
            <PageThumbnail draftId={draftId} page={page} />
            <View style={styles.badge}>
              {isRefused && (
                <Badge tone="danger" icon="alert-circle" label={t('scan.pages.refused')} />
              )}
              {problem && (
                <Badge
                  tone="issue"
                  icon="alert-triangle"
                  label={t(`scan.problems.${problem}.label`)}
                />
              )}
            </View>
          </View>
        </Sortable.Touchable>
      </Sortable.Handle>
      <View style={styles.toolbar}>
        <Text variant="label" numberOfLines={1} style={styles.label}>
          {t('scan.page', { pageNumber })}
        </Text>
        {page.kind === 'image' && hasRoomForCrop && (
          <IconButton
            icon="crop"
            label={t('scan.pages.cropPage', { pageNumber })}
            onPress={openEditor}
          />
        )}
        <IconButton
          icon="more-horizontal"
          label={t('scan.pages.openMenu', { pageNumber })}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { padding: 10 },
  badge: {
    position: 'absolute',
    insetInline: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'center',
  },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: 2 },
  label: { flex: 1 },
});
