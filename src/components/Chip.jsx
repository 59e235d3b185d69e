import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Words } from './Words';

const SHAPE =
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
      className={`${SHAPE} ${chosen ? 'bg-green' : ground}`}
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

/** The filters above a list. `options` are `{ value, label }`. */
export function FilterChips({ label, options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-3.5 grow-0"
    >
      <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-3.5">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Pressable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className={`${SHAPE} ${chosen ? 'bg-strong' : 'bg-card'}`}
            >
              <Words look="label" tone={chosen ? 'card' : 'strong'}>
                {option.label}
              </Words>
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}
