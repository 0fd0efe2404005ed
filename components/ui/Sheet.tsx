import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { SheetContainer } from './SheetProvider';
import { SheetScrollView } from './SheetScrollView';
import { Heading } from './Text';
import { radius, spacing, useTheme } from './theme';
import { useAndroidBack } from './useAndroidBack';

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /**
   * Rendered at the app's root, and only while open. Call `useForm` and read route parameters in
   * the component that renders the sheet, so that typed text survives a swipe down. Bind inputs
   * with `FormTextField`: a `value` prop arrives here one render late, which moves the caret.
   */
  children: ReactNode;
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  // A modal that unmounts plays its closing animation in the provider's portal.
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ title, onClose, children }: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    // An unmount alone leaves the sheet open if it has not begun to open, or is resized as it closes.
    return () => modal?.dismiss();
  }, []);
  useAndroidBack(onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      // After an unmount the ref is null: the parent closed the sheet and may have opened another.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={insets.top + spacing.md}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <SheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.titleRow}>
            <Heading variant="title" style={styles.title}>
              {title}
            </Heading>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </SheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 6 },
  handle: { width: 40, height: 5, borderRadius: radius.pill, opacity: 0.45 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  title: { flex: 1 },
});
