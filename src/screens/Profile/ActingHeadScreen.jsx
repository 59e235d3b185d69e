import { actingHeadSchema } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { useForm } from '../../components/form/useForm';
import { IconTile } from '../../components/Icon';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { RowText } from '../../components/Row';
import { Setback } from '../../components/Setback';
import { Skeletons } from '../../components/Skeletons';
import { Words } from '../../components/Words';
import { useConfirm } from '../../context/ConfirmContext';
import {
  useActingHeadsQuery,
  useEndActingHeadMutation,
  useNameActingHeadMutation,
} from '../../services/Account/accountApi';
import { useColleaguesQuery } from '../../services/Directory/directoryApi';
import { useDates } from '../../utils/useDates';
import { useLeaveGuard } from '../../utils/useLeaveGuard';
import { dotted } from '../../utils/words';

function NamingCard({ naming }) {
  const { t } = useTranslation();
  const dates = useDates();
  const confirm = useConfirm();
  const [end] = useEndActingHeadMutation();
  return (
    <Card className="flex-row items-center">
      <IconTile name="person-outline" />
      <RowText
        title={naming.full_name}
        detail={[...new Set([naming.from_date, naming.to_date])].map(dates.long).join(' – ')}
      />
      <IconButton
        label={t('acting.end', { name: naming.full_name })}
        icon="close-circle"
        tone="danger"
        needsServer
        onPress={async () => (await confirm('endActing')) && end(naming.id).unwrap()}
      />
    </Card>
  );
}

export function ActingHeadScreen() {
  const { t } = useTranslation();
  const today = useDates().today();
  const namings = useActingHeadsQuery();
  const colleagues = useColleaguesQuery();
  const [name] = useNameActingHeadMutation();
  const form = useForm({
    schema: actingHeadSchema,
    initialValues: { user_id: null, from_date: today, to_date: today },
    async onSubmit(values) {
      await name(values).unwrap();
      form.resetForm();
    },
  });
  useLeaveGuard(form.unsaved);
  const candidates = (colleagues.data ?? [])
    .filter(({ role }) => role !== 'head')
    .map(({ id, full_name, post }) => ({ value: id, label: dotted(full_name, post) }));

  return (
    <Page title={t('acting.title')}>
      <PageBody
        needsServer
        actions={<Button label={t('acting.name')} needsServer grow onPress={form.submit} />}
      >
        {namings.data?.map((naming) => (
          <NamingCard key={naming.id} naming={naming} />
        ))}
        {namings.isLoading && <Skeletons cards={1} />}
        <Setback query={namings} />
        <Card>
          <Words tone="soft">{t('acting.about')}</Words>
          <Setback query={colleagues} />
          <SelectField form={form} name="user_id" none={t('common.choose')} options={candidates} />
          <DateField form={form} name="from_date" min={today} />
          <DateField form={form} name="to_date" min={today} />
        </Card>
      </PageBody>
    </Page>
  );
}
