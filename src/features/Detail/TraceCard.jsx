import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Folded } from '../../components/Folded';
import { Icon } from '../../components/Icon';
import { RowText } from '../../components/Row';
import { useDates } from '../../utils/useDates';
import { dotted } from '../../utils/words';

/** For the sender: which units have read the letter. Those that have not come first. */
export function TraceCard({ letter }) {
  const { t } = useTranslation();
  const dates = useDates();
  const reached = letter.recipients.filter((unit) => unit.received_at);
  if (!reached.length) return null;
  const readers = reached.filter((unit) => unit.read_at);

  return (
    <Card title={t('trace.title', { n: readers.length, total: reached.length })}>
      <Folded shown={5}>
        {[...reached.filter((unit) => !unit.read_at), ...readers].map(
          ({ unit_id, name, kind, read_at }) => (
            <View key={unit_id} className="flex-row items-center gap-3">
              <Icon
                name={read_at ? 'checkmark-done' : 'time-outline'}
                tone={read_at ? 'accent' : 'soft'}
              />
              <RowText
                title={name}
                detail={dotted(
                  read_at ? t('trace.read', { at: dates.moment(read_at) }) : t('trace.unread'),
                  kind === 'copy' && t('trace.copy'),
                )}
              />
            </View>
          ),
        )}
      </Folded>
    </Card>
  );
}
