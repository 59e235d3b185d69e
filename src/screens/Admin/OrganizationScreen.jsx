import { organizationSchema, PAPER_SIZES } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { Pending } from '../../components/Skeletons';
import { NumberFormatCard } from '../../features/Admin/NumberFormatCard';
import { useOrganizationQuery, useSaveOrganizationMutation } from '../../services/Admin/adminApi';
import { useLeaveGuard } from '../../utils/useLeaveGuard';
import { useFeedback } from '../../utils/useFeedback';

const toInput = (values) => ({
  ...values,
  letterhead: values.letterhead.split('\n').filter((line) => line.trim()),
});

function OrganizationForm({ organization, onSaved }) {
  const { t } = useTranslation();
  const { done } = useFeedback();
  const [save] = useSaveOrganizationMutation();
  const form = useForm({
    schema: organizationSchema,
    initialValues: { ...organization, letterhead: organization.letterhead.join('\n') },
    toInput,
    async onSubmit(values) {
      await save(values).unwrap();
      done(t('common.saved'));
      onSaved();
    },
  });
  useLeaveGuard(form.unsaved);

  return (
    <PageBody
      needsServer
      actions={<Button label={t('common.save')} needsServer grow onPress={form.submit} />}
    >
      <Card>
        <TextField
          form={form}
          name="letterhead"
          hint={t('organization.letterheadHint')}
          lines={3}
          autoCapitalize="characters"
        />
        <TextField
          form={form}
          name="city"
          optional
          hint={t('organization.cityHint')}
          autoCapitalize="words"
        />
        <ChoiceField form={form} name="paper_size" options={PAPER_SIZES} />
      </Card>
      <NumberFormatCard form={form} />
    </PageBody>
  );
}

export function OrganizationScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useOrganizationQuery();
  return (
    <Page title={t('organization.title')}>
      {query.data ? (
        <OrganizationForm organization={query.data} onSaved={navigation.goBack} />
      ) : (
        <PageBody>
          <Pending query={query} />
        </PageBody>
      )}
    </Page>
  );
}
