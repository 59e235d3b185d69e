import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Folded } from '../../components/Folded';
import { Row } from '../../components/Row';
import { dotted } from '../../utils/words';
import { partyOf } from '../Letters/wording';

export function ThreadCard({ letter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!letter.thread.length) return null;
  return (
    <Card title={t('letter.thread')}>
      <Folded shown={4}>
        {letter.thread.map((other) => (
          <Row
            key={other.id}
            icon={other.incoming ? 'mail-outline' : 'paper-plane-outline'}
            title={other.subject}
            detail={dotted(partyOf(other, t), other.number ?? t(`state.${other.state}`))}
            onPress={() => navigation.push('Letter', { id: other.id })}
          />
        ))}
      </Folded>
    </Card>
  );
}
