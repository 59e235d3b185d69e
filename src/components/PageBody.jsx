import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../context/ServicesContext';
import { FaultFinder } from './form/FaultFinder';
import { COLUMN } from './Page';
import { Words } from './Words';

const FILL = { flex: 1 };

/** Says, while offline, why buttons near it are disabled. */
export function OfflineReason({ text }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Words look="small" tone="soft" className="w-full text-center">
      {text ?? t('offline.needsServer')}
    </Words>
  );
}

/** The bar of buttons at the foot of a page. It rides on the keyboard. */
export function ActionBar({ children, onLayout }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={onLayout}
        className="rounded-t-3xl border-x border-t border-well bg-card"
        style={{ paddingBottom: bottom }}
      >
        <View className={`${COLUMN} flex-row flex-wrap items-center gap-2 p-3.5`}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

/**
 * A page's scrolling content, which keeps the field in use clear of the keyboard and of `actions`.
 * One that `needsServer` says so offline.
 */
export function PageBody({ actions, needsServer, children }) {
  const scroller = useRef(null);
  const { bottom } = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        style={FILL}
        bottomOffset={barHeight + 32}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        <FaultFinder
          scroller={scroller}
          className={`${COLUMN} gap-2.5 p-3.5`}
          style={{ marginBottom: actions ? 0 : bottom }}
        >
          {children}
        </FaultFinder>
      </KeyboardAwareScrollView>
      {actions && (
        <ActionBar onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}>
          {needsServer && <OfflineReason />}
          {actions}
        </ActionBar>
      )}
    </>
  );
}
