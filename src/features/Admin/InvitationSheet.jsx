import { invitationMail } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Card';
import { Remark } from '../../components/Notice';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { Words } from '../../components/Words';
import { useAccount } from '../../context/ServicesContext';

const INVITATION_TONES = { shown: 'info', mailed: 'accent', mail_failed: 'danger' };

/** Makes the function that opens the phone's mail app with an invitation ready to send. */
export function useWriteInvitation() {
  const { address } = useAccount();
  return (invited) => {
    const { to, subject, text } = invitationMail(
      { language: 'id', ...invited },
      invited.activation_code,
      address,
    );
    const recipient = to.split('@').map(encodeURIComponent).join('@');
    return Linking.openURL(
      `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(text)}`,
    ).catch(() => Promise.reject({ code: 'no_mail_app' }));
  };
}

/** What became of an invitation: it was mailed, could not be, or is shown here once. */
export const InvitationSheet = sheetOf(
  'invitation.title',
  function Invitation({ invited, onInviteAgain, onClose }) {
    const { t } = useTranslation();
    const writeInvitation = useWriteInvitation();
    const { invitation, activation_code, mail_fault, username, email } = invited;
    const remedy = mail_fault && t(`invitation.mailFaults.${mail_fault}`);
    return (
      <SheetBody
        typed={Boolean(activation_code)}
        question="closeInvitation"
        actions={
          <>
            {activation_code && (
              <Button
                label={t('invitation.write')}
                icon="mail-outline"
                onPress={() => writeInvitation(invited)}
              />
            )}
            {invitation === 'mail_failed' && (
              <Button
                label={t('users.inviteAgain')}
                icon="refresh"
                needsServer
                onPress={onInviteAgain}
              />
            )}
            <Button label={t('common.done')} look="quiet" onPress={onClose} />
          </>
        }
      >
        <Remark
          tone={INVITATION_TONES[invitation]}
          text={t(`invitation.${invitation}`, { email, remedy })}
        />
        <Fact label={t('fields.username')} value={username} />
        {activation_code && (
          <View className="items-center gap-1 rounded-3xl bg-well p-4">
            <Words look="small" tone="soft">
              {t('signIn.code')}
            </Words>
            <Words look="headline" className="text-center" selectable>
              {activation_code}
            </Words>
          </View>
        )}
      </SheetBody>
    );
  },
);
