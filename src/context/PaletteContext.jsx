import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { createContext, useContext, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../constants/themes';
import { useDevice, usePreferences } from './ServicesContext';

const PaletteContext = createContext(THEMES.light);
const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Ionicons aria-hidden name={name} color={color} size={size} />,
};

export function PaletteProvider({ children }) {
  const { appearance } = usePreferences();
  const device = useDevice();
  useEffect(() => void device.setAppearance(appearance), [device, appearance]);
  const phoneScheme = useColorScheme();
  const theme = THEMES[appearance] ?? THEMES[phoneScheme] ?? THEMES.light;
  return (
    <PaletteContext value={theme}>
      <StatusBar style="light" />
      <View style={theme.variables} className="flex-1 bg-ink">
        <PaperProvider theme={theme.paper} settings={PAPER_SETTINGS}>
          {children}
        </PaperProvider>
      </View>
    </PaletteContext>
  );
}

/** `{ colors, dark }`, for what cannot take a class name. */
export const usePalette = () => useContext(PaletteContext);
