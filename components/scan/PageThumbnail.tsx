import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getPagePath } from '@/api/filePaths';
import { AuthenticatedImage } from '@/components/documents/AuthenticatedImage';
import { Icon, IconTile, spacing, Text } from '@/components/ui';
import type { DraftPage, LocalPage } from '@/store/drafts/draft';
import { usePageUri } from '@/store/drafts/hooks';

/** Fills its parent with the page's picture or, for a PDF, its name. */
export function PageThumbnail({ draftId, page }: { draftId: string; page: DraftPage }) {
  if (page.kind === 'image') return <LocalThumbnail draftId={draftId} page={page} />;
  if (page.kind === 'stored') {
    const path = getPagePath(draftId, page.id, 'thumbnail');
    return <AuthenticatedImage path={path} contentFit="contain" style={styles.image} />;
  }
  return (
    <View style={styles.placeholder}>
      <IconTile icon="file-text" tone="primary" size="medium" />
      <Text variant="caption" align="center" numberOfLines={1} ellipsizeMode="middle">
        {page.name}
      </Text>
    </View>
  );
}

function LocalThumbnail({ draftId, page }: { draftId: string; page: LocalPage }) {
  const uri = usePageUri(draftId, page);
  if (uri === null) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image" size={32} color="textMuted" />
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel=""
      source={uri}
      contentFit="contain"
      cachePolicy="memory"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, pointerEvents: 'none' },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    // Leaves room for the tile's badge.
    paddingBottom: spacing.xl,
  },
});
