import './global.css';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './src/context/ConfirmContext';
import { LanguageProvider } from './src/context/LanguageContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { PaletteProvider } from './src/context/PaletteContext';
import { LockGate } from './src/navigation/LockGate';
import { Toasts } from './src/components/Toasts';
import { RootNavigator } from './src/navigation/RootNavigator';

/** `device` is all that the app asks of the phone; `backend` says how to reach the server. */
export default function App({ device, backend }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider device={device} backend={backend}>
            <LanguageProvider>
              <PaletteProvider>
                <LockGate>
                  <ConfirmProvider>
                    <RootNavigator />
                  </ConfirmProvider>
                </LockGate>
                <Toasts />
              </PaletteProvider>
            </LanguageProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
