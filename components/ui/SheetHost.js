import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { cover } from '../../src/design/metrics';

const IsOpenContext = createContext(false);
const SetOpenCountContext = createContext(null);

/** Wraps the app. A sheet's content renders here, so it sees only the providers above this. */
export function SheetHost({ children }) {
  const [openCount, setOpenCount] = useState(0);
  const isOpen = openCount > 0;
  return (
    <GestureHandlerRootView>
      <SetOpenCountContext value={setOpenCount}>
        <IsOpenContext value={isOpen}>
          <BottomSheetModalProvider>
            {/* Always a native view, or hiding it would move every screen to a new parent. */}
            <View collapsable={false} aria-hidden={isOpen} style={styles.page}>
              {children}
            </View>
          </BottomSheetModalProvider>
        </IsOpenContext>
      </SetOpenCountContext>
    </GestureHandlerRootView>
  );
}

/** While the caller is mounted, a screen reader cannot reach the page behind it. */
export function useCoverPage() {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);
}

/** Holds a sheet and its backdrop. While a closed sheet slides away, touches reach the page. */
export function SheetLayer({ children }) {
  return (
    <View
      collapsable={false}
      pointerEvents={useContext(IsOpenContext) ? 'box-none' : 'none'}
      style={cover}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
