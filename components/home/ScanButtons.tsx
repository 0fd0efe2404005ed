import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

/** Scanning is the main action only while Home is empty. */
export function ScanButtons({ isMainAction }: { isMainAction: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('home.scan')}
        icon="camera"
        variant={isMainAction ? 'primary' : 'secondary'}
        onPress={() => router.push('/scan')}
      />
      {isMainAction && (
        <Button
          label={t('home.pickFile')}
          variant="text"
          onPress={() => router.push('/scan/pages')}
        />
      )}
    </>
  );
}
