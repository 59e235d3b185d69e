import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { IconTile } from '../Icon';
import { RowText } from '../Row';

/** The whole row takes the tap; a screen reader meets only the switch. */
export function SwitchRow({ icon, tone, title, detail, value, onChange }) {
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        {icon && <IconTile name={icon} tone={tone} />}
        <RowText title={title} detail={detail} />
      </Pressable>
      <Switch
        aria-label={title}
        accessibilityLabel={title}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
      />
    </View>
  );
}
