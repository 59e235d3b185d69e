import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { Button } from '../Button';
import { SheetBody, sheetOf } from '../Sheet';
import { Field, useField, wellOf } from './Field';
import { PickerField } from './PickerField';

function OptionPicker({ label, options, value, setValue }) {
  const { colors } = usePalette();
  const text = { color: colors.strong, fontSize: 16, fontFamily: 'System' };
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => setValue(chosen || null)}
      dropdownIconColor={colors.soft}
      itemStyle={text}
      style={{
        ...text,
        width: '100%',
        minHeight: 46,
        borderWidth: 0,
        backgroundColor: colors.card,
      }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

const WheelSheet = sheetOf(
  ({ name }) => `fields.${name}`,
  function Wheel({ field, options, onClose }) {
    const { t } = useTranslation();
    const [value, setValue] = useState(field.value);

    function choose() {
      field.setValue(value);
      onClose();
    }

    return (
      <SheetBody actions={<Button label={t('common.choose')} onPress={choose} />}>
        <OptionPicker label={field.label} options={options} value={value} setValue={setValue} />
      </SheetBody>
    );
  },
);

/** The picker of iOS is a wheel. Within a form, a thumb that meant to scroll would turn it. */
function WheelField({ name, field, options, hint }) {
  const [open, setOpen] = useState(false);
  return (
    <PickerField
      field={field}
      icon="chevron-expand-outline"
      text={options.find(({ value }) => value === field.value)?.label}
      prompt={options[0].label}
      hint={hint}
      onOpen={() => setOpen(true)}
    >
      {open && (
        <WheelSheet name={name} field={field} options={options} onClose={() => setOpen(false)} />
      )}
    </PickerField>
  );
}

/** One of many `options`, `{ value, label }`, in the phone's own picker. `none` labels no choice. */
export function SelectField({ options, none, hint, optional, ...props }) {
  const field = useField(props);
  const offered = [{ value: '', label: none }, ...options];
  if (Platform.OS === 'ios')
    return <WheelField name={props.name} field={field} options={offered} hint={hint} />;
  return (
    <Field {...field} hint={hint} optional={optional}>
      <View className={`${wellOf(field.fault)} overflow-hidden px-3`}>
        <OptionPicker {...field} options={offered} />
      </View>
    </Field>
  );
}

export const unitOptions = (units = []) =>
  units.map((unit) => ({ value: unit.id, label: `${unit.name} (${unit.code})` }));
