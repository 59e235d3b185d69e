import { DEFAULT_NUMBER_FORMAT, formatNumber, numberFormatFault } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip, Wrap } from '../../components/Chip';
import { TextField, VERBATIM } from '../../components/form/TextField';
import { Remark } from '../../components/Notice';
import { useDates } from '../../utils/useDates';
import { useFeedback } from '../../utils/useFeedback';

const USUAL_FORMATS = [DEFAULT_NUMBER_FORMAT, '{class}/{seq}/{roman}/{year}/{unit}'];

export function NumberFormatCard({ form }) {
  const { t } = useTranslation();
  const { faultText } = useFeedback();
  const day = useDates().today();
  const example = (format) =>
    formatNumber(format, { seq: 123, unitCode: 'Setum', day, classification: 'ordinary' });
  const format = form.values.number_format;
  const fault = numberFormatFault(format);

  return (
    <Card title={t('organization.numbers')}>
      <Wrap role="radiogroup" aria-label={t('organization.numbers')}>
        {USUAL_FORMATS.map((usual) => (
          <Chip
            key={usual}
            role="radio"
            label={example(usual)}
            chosen={usual === format}
            onPress={() => form.setFieldValue('number_format', usual)}
          />
        ))}
      </Wrap>
      <TextField
        form={form}
        name="number_format"
        hint={t('organization.formatHint')}
        {...VERBATIM}
      />
      {!form.errors.number_format && (
        <Remark
          tone={fault ? 'warning' : 'accent'}
          text={fault ? faultText(fault) : t('organization.example', { number: example(format) })}
        />
      )}
    </Card>
  );
}
