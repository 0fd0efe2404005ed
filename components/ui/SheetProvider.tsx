import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hosts the sheets, and hides `children` from screen readers while a sheet covers them. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Counts a sheet while it is on screen. `aria-modal` hides only its siblings, and only on iOS. */
export function SheetContainer({ children }: { children?: ReactNode }) {
  const setSheetCount = use(SetSheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
  return children;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
