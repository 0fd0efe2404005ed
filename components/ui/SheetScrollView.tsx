import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

// Leaves room for the field's label.
const FOCUSED_FIELD_MARGIN = 72;

/** The keyboard shortens a tall sheet, and iOS would leave the focused field below its edge. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(top - FOCUSED_FIELD_MARGIN, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scrollViewRef} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
