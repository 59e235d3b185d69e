import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The "+" button. On a `tab` the tab bar already keeps it clear of the home bar. */
export function AddButton({ label, tab, onPress }) {
  const { bottom } = useSafeAreaInsets();
  const place = {
    position: 'absolute',
    right: 18,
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
