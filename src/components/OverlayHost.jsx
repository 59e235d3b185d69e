import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const CountContext = createContext();
const CoveredContext = createContext();

/** Whether a sheet or a dialog is open. */
export const useCovered = () => useContext(CoveredContext);

/** Where sheets and dialogs open. Paper alone would let a screen reader work the page beneath. */
export function OverlayHost({ children }) {
  const [count, setCount] = useState(0);
  return (
    <CountContext value={setCount}>
      <Portal.Host>
        <View
          className="flex-1"
          collapsable={false}
          accessibilityElementsHidden={count > 0}
          importantForAccessibility={count > 0 ? 'no-hide-descendants' : 'auto'}
        >
          <CoveredContext value={count > 0}>{children}</CoveredContext>
        </View>
      </Portal.Host>
    </CountContext>
  );
}

export function Overlay({ children }) {
  const setCount = useContext(CountContext);
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
  return <Portal>{children}</Portal>;
}
