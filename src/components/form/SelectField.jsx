import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { Field, useField, wellOf } from './Field';

/** One of many `options`, `{ value, label }`, in the phone's own picker. `none` labels no choice. */
export function SelectField({ options, none, hint, optional, ...props }) {
  const field = useField(props);
  const { colors } = usePalette();
  const text = { color: colors.strong, fontSize: 16 };
  return (
    <Field {...field} hint={hint} optional={optional}>
      <View className={`${wellOf(field.fault)} overflow-hidden px-3`}>
        <Picker
          aria-label={field.label}
          accessibilityLabel={field.label}
          prompt={field.label}
          selectedValue={field.value ?? ''}
          onValueChange={(value) => field.setValue(value || null)}
          dropdownIconColor={colors.soft}
          itemStyle={{ ...text, height: 132 }}
          style={{
            ...text,
            flex: 1,
            minWidth: 0,
            minHeight: 46,
            borderWidth: 0,
            backgroundColor: colors.card,
          }}
        >
          {[{ value: '', label: none }, ...options].map(({ value, label }) => (
            <Picker.Item key={value} value={value} label={label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

export const unitOptions = (units = []) =>
  units.map((unit) => ({ value: unit.id, label: `${unit.name} (${unit.code})` }));
