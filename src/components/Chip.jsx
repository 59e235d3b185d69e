import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Words } from './Words';

export const CHIP_SHAPE =
  'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-3xl px-3 py-1.5 active:opacity-70';

/** A choice in a form: a `checkbox` or `radio`, or with an `icon` a `button`. */
export function Chip({
  label,
  spoken = label,
  role = 'checkbox',
  chosen,
  icon,
  ground = 'bg-well',
  onPress,
}) {
  const tone = chosen ? 'ink' : 'strong';
  const mark = icon ?? (chosen && 'checkmark');
  return (
    <Pressable
      role={role}
      aria-label={spoken}
      aria-checked={role === 'button' ? undefined : Boolean(chosen)}
      onPress={onPress}
      className={`${CHIP_SHAPE} ${chosen ? 'bg-green' : ground}`}
    >
      {mark && <Icon name={mark} tone={tone} size={16} />}
      <Words look="label" tone={tone} numberOfLines={2} className="shrink">
        {label}
      </Words>
    </Pressable>
  );
}

export function Wrap({ children, ...props }) {
  return (
    <View className="flex-row flex-wrap items-center gap-2" {...props}>
      {children}
    </View>
  );
}
