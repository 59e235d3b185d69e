import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ConfirmProvider } from '../context/ConfirmContext';
import { useServices } from '../context/ServicesContext';
import { LockScreen } from '../screens/Auth/LockScreen';
import { useBackButton } from '../utils/useBackButton';

/** Covers the app when it has lain idle. What is beneath keeps its place and its typing. */
export function LockGate({ children }) {
  const services = useServices();
  const locked = useSelector((state) => state.session.locked);

  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);
  useBackButton(locked, BackHandler.exitApp);

  // Hears every touch, and takes none.
  function noteTouch() {
    services.account?.lock.touch();
    return false;
  }

  return (
    <>
      <View
        className={`flex-1 ${locked ? 'pointer-events-none invisible opacity-0' : ''}`}
        aria-hidden={locked}
        collapsable={false}
        onStartShouldSetResponderCapture={noteTouch}
      >
        {children}
      </View>
      {locked && (
        <View className="absolute inset-0">
          {/* The app's own questions lie hidden beneath. */}
          <ConfirmProvider>
            <LockScreen />
          </ConfirmProvider>
        </View>
      )}
    </>
  );
}
