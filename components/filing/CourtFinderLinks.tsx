import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { InstructionLink } from '@/api/generated';
import { ErrorNotice, Icon, ListGroup, ListRow, useAsyncAction } from '@/components/ui';

export function CourtFinderLinks({ links }: { links: InstructionLink[] }) {
  const { t } = useTranslation();
  const openLink = useAsyncAction((url: string) => Linking.openURL(url));
  if (links.length === 0) return null;
  return (
    <>
      <ListGroup>
        {links.map(({ label, url }) => (
          <ListRow
            key={url}
            icon="map-pin"
            tone="primary"
            title={t('filing.findCourt')}
            subtitle={label}
            trailing={<Icon name="external-link" color="textMuted" />}
            hasChevron={false}
            onPress={() => openLink.run(url)}
          />
        ))}
      </ListGroup>
      <ErrorNotice error={openLink.error} />
    </>
  );
}
