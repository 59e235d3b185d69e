import { useTranslation } from 'react-i18next';
import { Chip, Wrap } from '../Chip';
import { control, Field, useField } from './Field';

/** One of a few `options`, all in view. Their texts are under the key `texts`. */
export function Choice({ options, texts, value, setValue, ...field }) {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <Wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`${texts}.${option}`)}
            chosen={value === option}
            onPress={() => setValue(option)}
          />
        ))}
      </Wrap>
    </Field>
  );
}

export const ChoiceField = control(function ChoiceField({ form, name, label, ...choice }) {
  return <Choice texts={name} {...choice} {...useField({ form, name, label })} />;
});
