import { ROLES, userSchema } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SelectField, unitOptions } from '../../components/form/SelectField';
import { TextField, VERBATIM } from '../../components/form/TextField';
import { Remark } from '../../components/Notice';
import { Page } from '../../components/Page';
import { PageBody } from '../../components/PageBody';
import { Row } from '../../components/Row';
import { Setback } from '../../components/Setback';
import { useConfirm } from '../../context/ConfirmContext';
import { useUser } from '../../context/ServicesContext';
import { InvitationSheet } from '../../features/Admin/InvitationSheet';
import { RecordStanding, useRecordForm } from '../../features/Admin/useRecordForm';
import { useActOnUserMutation, useAdminUnitsQuery } from '../../services/Admin/adminApi';
import { useLeaveGuard } from '../../utils/useLeaveGuard';
import { useFeedback } from '../../utils/useFeedback';

const BLANK = {
  full_name: '',
  username: '',
  email: '',
  rank: '',
  post: '',
  role: 'staff',
  unit_id: null,
  active: true,
};

export function UserScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { user } = route.params;
  const isSelf = useUser().id === user?.id;
  const confirm = useConfirm();
  const { done } = useFeedback();
  const units = useAdminUnitsQuery();
  const [actOnUser] = useActOnUserMutation();
  const [invited, setInvited] = useState(null);
  const form = useRecordForm({
    kind: 'users',
    schema: userSchema,
    record: user,
    blank: { ...BLANK, language: i18n.language },
    onSaved: user ? () => navigation.goBack() : setInvited,
  });
  useLeaveGuard(form.unsaved && !invited);

  const invite = async ({ id }) => setInvited(await actOnUser({ id, action: 'invite' }).unwrap());

  async function endSessions() {
    if (!(await confirm('endSessions'))) return;
    await actOnUser({ id: user.id, action: 'end-sessions' }).unwrap();
    done(t('users.sessionsEnded'));
  }

  return (
    <Page title={t(user ? 'users.edit' : 'users.add')}>
      <PageBody
        needsServer
        actions={
          <Button
            label={t(user ? 'common.save' : 'users.invite')}
            needsServer
            grow
            onPress={form.submit}
          />
        }
      >
        <Card>
          <TextField form={form} name="full_name" next="username" autoCapitalize="words" />
          <TextField
            form={form}
            name="username"
            next="email"
            hint={t('users.usernameHint')}
            {...VERBATIM}
          />
          <TextField form={form} name="email" inputMode="email" {...VERBATIM} />
          {isSelf ? (
            <Remark text={t('users.self')} />
          ) : (
            <>
              <ChoiceField
                form={form}
                name="role"
                options={ROLES}
                hint={t(`users.roleHints.${form.values.role}`)}
              />
              <Setback query={units} />
              <SelectField
                form={form}
                name="unit_id"
                none={t('common.none')}
                hint={!form.values.unit_id && form.values.role !== 'admin' && t('users.noUnitHint')}
                options={unitOptions(
                  units.data?.filter(({ id, active }) => active || id === user?.unit_id),
                )}
              />
            </>
          )}
          <TextField form={form} name="rank" next="post" optional autoCapitalize="words" />
          <TextField form={form} name="post" optional autoCapitalize="words" />
        </Card>
        {user && !isSelf && (
          <Card>
            <Row
              icon="mail-outline"
              title={t('users.inviteAgain')}
              detail={t('users.inviteAgainHint')}
              needsServer
              onPress={async () => (await confirm('inviteAgain')) && invite(user)}
            />
            <Row
              icon="log-out-outline"
              tone="warning"
              title={t('users.endSessions')}
              detail={t('users.endSessionsHint')}
              needsServer
              onPress={endSessions}
            />
            <RecordStanding kind="users" record={user} form={form} onRemoved={navigation.goBack} />
          </Card>
        )}
      </PageBody>
      {invited && (
        <InvitationSheet
          invited={invited}
          onInviteAgain={() => invite(invited)}
          onClose={user ? () => setInvited(null) : navigation.goBack}
        />
      )}
    </Page>
  );
}
