import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Folded } from '../../components/Folded';
import { Remark } from '../../components/Notice';
import { RowText } from '../../components/Row';
import { useDevice } from '../../context/ServicesContext';
import { useLeaveGuard } from '../../utils/useLeaveGuard';
import { dotted } from '../../utils/words';
import { useWriteInvitation } from '../Admin/InvitationSheet';

// The shared list holds them all.
const LISTED = 200;

export function InvitationsCard({ invitations }) {
  const { t } = useTranslation();
  const device = useDevice();
  const writeInvitation = useWriteInvitation();
  const withCodes = invitations.filter((invited) => invited.activation_code);
  const unmailed = invitations.filter(({ invitation }) => invitation !== 'mailed').length;
  const [shared, setShared] = useState(false);
  useLeaveGuard(withCodes.length > 0 && !shared, 'leaveInvitations');

  function shareCodes() {
    setShared(true);
    const lines = withCodes.map(({ full_name, username, activation_code }) =>
      dotted(activation_code, username, full_name),
    );
    return device.share({
      bytes: new TextEncoder().encode(lines.join('\r\n')),
      name: `${t('signIn.code')}.txt`,
      mime: 'text/plain',
    });
  }

  if (!withCodes.length) {
    return (
      <Remark
        tone={unmailed ? 'warning' : 'accent'}
        text={t(unmailed ? 'import.mailPending' : 'import.mailed', { n: unmailed })}
      />
    );
  }
  return (
    <Card title={t('invitation.title')}>
      <Remark text={t('import.codesOnce')} />
      <Button label={t('import.shareCodes')} icon="share-social-outline" onPress={shareCodes} />
      <Folded shown={10}>
        {withCodes.slice(0, LISTED).map((invited) => (
          <View key={invited.username} className="flex-row items-center">
            <RowText
              title={invited.full_name}
              detail={dotted(invited.username, invited.activation_code)}
            />
            <IconButton
              label={`${t('invitation.write')}: ${invited.full_name}`}
              icon="mail-outline"
              onPress={() => writeInvitation(invited)}
            />
          </View>
        ))}
      </Folded>
    </Card>
  );
}
