import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AnalysisIllustration,
  Header,
  Heading,
  ListGroup,
  ListRow,
  Notice,
  ProgressBar,
  Screen,
  spacing,
  Text,
  useIsLargeText,
  useIsShortScreen,
} from '@/components/ui';
import { countDaysLeft } from '@/lib/deadline';
import { formatDate, formatDaysLeft } from '@/lib/format';
import { useLanguage } from '@/locales/useLanguage';
import { useConnectionStore, useTodayStore } from '@/store';

interface AnalysisProgressProps {
  stage: 'uploading' | 'queued' | 'reading';
  /** From 0 to 1. */
  uploadProgress?: number;
  pageCount: number;
  deadlineDate: string | undefined;
}

const PENDING_ROW = { titleColor: 'textMuted' } as const;
const ACTIVE_ROW = { tone: 'issue', isLoading: true } as const;

export function AnalysisProgress(props: AnalysisProgressProps) {
  const { stage, uploadProgress = 0, pageCount, deadlineDate } = props;
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isUploading = stage === 'uploading';

  return (
    <Screen header={<Header leading="close" />}>
      {!isShortScreen && <AnalysisIllustration />}
      <View style={styles.titles}>
        <Heading variant="title" align="center">
          {t('analysing.title')}
        </Heading>
        {!isUploading && isOnline && (
          <Text color="textMuted" align="center">
            {t('analysing.duration')}
          </Text>
        )}
      </View>
      <View aria-live="polite">
        <ListGroup>
          {isUploading ? (
            <View style={styles.uploadRow}>
              <ListRow icon="upload" title={t('analysing.uploading')} {...ACTIVE_ROW} />
              <ProgressBar progress={uploadProgress} label={t('analysing.uploading')} />
            </View>
          ) : (
            <ListRow
              icon="check"
              tone="primary"
              title={t('analysing.uploaded', { count: pageCount })}
            />
          )}
          <ListRow
            icon="file-text"
            title={t(isUploading ? 'analysing.read' : `analysing.${stage}`)}
            {...(isUploading ? PENDING_ROW : ACTIVE_ROW)}
          />
          <ListRow icon="list" title={t('analysing.check')} {...PENDING_ROW} />
        </ListGroup>
      </View>
      {deadlineDate && <DeadlineLine deadlineDate={deadlineDate} />}
      {!isOnline && <Notice icon="wifi-off" message={t('analysing.offline')} />}
    </Screen>
  );
}

function DeadlineLine({ deadlineDate }: { deadlineDate: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useTodayStore((state) => state.today);
  const separator = useIsLargeText() ? '\n' : ' · ';
  const date = formatDate(deadlineDate, language, 'longWithWeekday');
  return (
    <View>
      <Text variant="small" color="textMuted" align="center">
        {t('analysing.deadlineKnown')}
      </Text>
      <Text variant="label" align="center">
        {date + separator + formatDaysLeft(t, countDaysLeft(deadlineDate, today))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  uploadRow: { paddingBottom: spacing.md },
});
