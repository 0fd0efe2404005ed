import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppLockStore } from '@/store';
import { selectIsLocked } from '@/store/appLock';

import { Button } from './Button';
import { Notice } from './Notice';
import { Heading, Text } from './Text';
import { radius, spacing, useTheme } from './theme';

export interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** Says what will happen, and what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Shows that the confirmed action is running, which can then no longer be cancelled. */
  isLoading?: boolean;
  /** A translated sentence about the last failed attempt. */
  error?: string;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { isOpen, title, message, isLoading, error, onCancel } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  // A modal has its own window, which the lock screen cannot cover.
  const isLocked = useAppLockStore(selectIsLocked);
  return (
    <Modal
      visible={isOpen && !isLocked}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => !isLoading && onCancel()}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.backdrop}>
        <View
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Heading variant="title">{title}</Heading>
          <Text color="textMuted">{message}</Text>
          {error ? <Notice tone="danger" message={error} /> : null}
          <View style={styles.buttons}>
            <Button
              label={props.confirmLabel}
              variant={props.isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={props.onConfirm}
            />
            <Button
              label={props.cancelLabel ?? t('common.cancel')}
              variant="text"
              isDisabled={isLoading}
              onPress={onCancel}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: 64,
  },
  dialog: {
    borderWidth: 1,
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
    borderRadius: radius.sheet,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.sm },
});
