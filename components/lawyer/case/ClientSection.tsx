import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { Handover } from '@/api/generated';
import { Card, ListGroup, ListRow, Text, useToast } from '@/components/ui';
import { toTelephoneUrl } from '@/lib/phoneNumber';

/** Who the client is, how to call them, and what they wrote to the firm. */
export function ClientSection({ handover }: { handover: Handover }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { clientName, clientPostcode, clientPhone, handoverNote } = handover;

  function callClient(phoneNumber: string) {
    Linking.openURL(toTelephoneUrl(phoneNumber)).catch(() =>
      showToast(t('lawyer.file.cannotCall'), 'error'),
    );
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="user"
          title={clientName}
          subtitle={t(clientPhone ? 'lawyer.file.postcode' : 'lawyer.file.postcodeWithoutPhone', {
            postcode: clientPostcode,
          })}
        />
        {clientPhone && (
          <ListRow
            icon="phone"
            tone="primary"
            title={clientPhone}
            subtitle={t('lawyer.file.call')}
            onPress={() => callClient(clientPhone)}
          />
        )}
      </ListGroup>
      {handoverNote && (
        <Card>
          <Text variant="label" color="textMuted">
            {t('lawyer.file.note')}
          </Text>
          <Text selectable>{handoverNote}</Text>
        </Card>
      )}
    </>
  );
}
