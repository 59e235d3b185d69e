import { isConfidential, OUTGOING_DIRECTIONS } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Remark } from '../../components/Notice';
import { useOtherUnits } from '../Letters/useOtherUnits';
import { fewNames } from '../Letters/wording';
import { UnitsField } from './UnitsField';

export function AddressCard({ form }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ChoiceField
        form={form}
        name="direction"
        label={t('compose.goesTo')}
        texts="compose"
        options={OUTGOING_DIRECTIONS}
      />
      {form.values.direction === 'internal' ? (
        <UnitsField form={form} name="recipient_unit_ids" />
      ) : (
        <TextField form={form} name="external_addressee" next="subject" autoCapitalize="words" />
      )}
      <UnitsField form={form} name="copy_unit_ids" optional />
    </Card>
  );
}

/** Only a head can open a confidential letter, so in a unit without one it would lie unread. */
export function HeadlessWarning({ values }) {
  const { t } = useTranslation();
  const { units = [] } = useOtherUnits();
  const addressed = [
    ...(values.direction === 'internal' ? values.recipient_unit_ids : []),
    ...values.copy_unit_ids,
  ];
  const names = units
    .filter(({ id, has_head }) => !has_head && addressed.includes(id))
    .map(({ name }) => name);
  return (
    isConfidential(values) &&
    names.length > 0 && (
      <Remark tone="warning" text={t('compose.headless', { names: fewNames(names, t) })} />
    )
  );
}
