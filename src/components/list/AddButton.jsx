import { useWindowDimensions } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '../Page';

/** The "+" button. On a `tab` the tab bar already keeps it clear of the home bar. */
export function AddButton({ label, tab, onPress }) {
  const { bottom } = useSafeAreaInsets();
  const margin = Math.max(0, useWindowDimensions().width - COLUMN_WIDTH) / 2;
  const place = {
    position: 'absolute',
    right: 18 + margin,
    bottom: 18 + (tab ? 0 : bottom),
    borderRadius: 30,
  };
  return (
    <FAB
      icon="add"
      customSize={60}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={place}
    />
  );
}
