import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPagePath } from '@/api/filePaths';
import type { CaseView } from '@/api/generated';
import { getAuthorName, useOwnRole } from '@/components/chat/parties';
import { Icon, shadows, spacing, Text, Touchable, useTheme } from '@/components/ui';
import { formatDate } from '@/lib/format';
import { rotateSize } from '@/lib/zoom';
import { useLanguage } from '@/locales/useLanguage';

import { AuthenticatedImage } from './AuthenticatedImage';

const THUMBNAIL_SIZE = { width: 106, height: 150 };

export function PageGrid({ caseView }: { caseView: CaseView }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  const isOwner = useOwnRole() === 'employee';
  const uploader = isOwner ? t('chat.you') : getAuthorName(t, caseView, 'employee', null);

  return (
    <View style={styles.grid}>
      {caseView.pages.map(({ id, rotation, createdAt }, index) => {
        const title = t('documents.page', { number: index + 1 });
        const date = formatDate(createdAt, language, 'short');
        return (
          <Touchable
            key={id}
            aria-label={[title, uploader, date].join(', ')}
            onPress={() => router.navigate(`/cases/${caseView.id}/pages/${id}`)}
            style={styles.page}
          >
            <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
              {/* Stays visible while the image loads, and offline. */}
              <Icon name="file-text" size={28} color="textMuted" />
              <AuthenticatedImage
                path={getPagePath(caseView.id, id, 'thumbnail')}
                style={[
                  styles.image,
                  rotateSize(THUMBNAIL_SIZE, rotation),
                  { transform: [{ rotate: `${rotation}deg` }] },
                ]}
              />
            </View>
            <Text variant="label">{title}</Text>
            {/* A name and a date do not fit on one line under a thumbnail. */}
            {!isOwner && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {uploader}
              </Text>
            )}
            <Text variant="caption" color="textMuted">
              {isOwner ? `${uploader} · ${date}` : date}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  page: { width: THUMBNAIL_SIZE.width },
  frame: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: 4,
    boxShadow: shadows.control,
  },
  image: { position: 'absolute', borderRadius: 4 },
});
