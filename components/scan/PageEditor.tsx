import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorNotice,
  Footnote,
  Header,
  navigateBack,
  spacing,
  useAsyncAction,
} from '@/components/ui';
import { FULL_AREA, rotateArea } from '@/lib/cropArea';
import { transformImage } from '@/lib/images';
import { fitSize, rotateSize } from '@/lib/zoom';
import { useDraftStore } from '@/store';
import type { LocalPage } from '@/store/drafts/draft';
import { usePageUri } from '@/store/drafts/hooks';

import { CropFrame } from './CropFrame';
import { DarkScreen } from './DarkScreen';

// Keeps the handles clear of the system's back gesture at the screen's edges.
const STAGE_MARGIN = 36;

interface PageEditorProps {
  draftId: string;
  page: LocalPage & { kind: 'image' };
}

export function PageEditor({ draftId, page }: PageEditorProps) {
  const { t } = useTranslation();
  const uri = usePageUri(draftId, page);
  const addPage = useDraftStore((state) => state.addPage);
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const [degrees, setDegrees] = useState(0);
  const [area, setArea] = useState(FULL_AREA);

  const saving = useAsyncAction(async () => {
    if (uri && (degrees !== 0 || area !== FULL_AREA)) {
      const image = await transformImage({ ...page, uri }, degrees, area);
      await addPage(draftId, { kind: 'image', ...image }, page.id);
    }
    navigateBack();
  });

  function rotatePage() {
    setDegrees((degrees + 90) % 360);
    setArea(rotateArea(area));
  }

  const displaySize = fitSize(rotateSize(page, degrees), {
    width: Math.max(stageSize.width - 2 * STAGE_MARGIN, 0),
    height: Math.max(stageSize.height - 2 * STAGE_MARGIN, 0),
  });

  const footer = (
    <>
      <ErrorNotice error={uri === null ? 'page_file_missing' : saving.error} />
      <Footnote>{t('scan.crop.hint')}</Footnote>
      <View style={styles.buttons}>
        <Button
          label={t('scan.crop.rotate')}
          icon="rotate-cw"
          variant="secondary"
          onPress={rotatePage}
          style={styles.button}
        />
        <Button
          label={t('scan.crop.apply')}
          isLoading={saving.isPending}
          onPress={saving.run}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <DarkScreen header={<Header leading="close" title={t('scan.crop.title')} />} footer={footer}>
      <View style={styles.stage} onLayout={(event) => setStageSize(event.nativeEvent.layout)}>
        <Image
          accessibilityLabel=""
          source={uri}
          cachePolicy="memory"
          style={[
            styles.image,
            rotateSize(displaySize, degrees),
            { transform: [{ rotate: `${degrees}deg` }] },
          ]}
        />
        <CropFrame size={displaySize} area={area} onChange={setArea} />
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  button: { flexGrow: 1 },
});
