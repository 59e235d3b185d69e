import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Changes } from '../../components/Changes';
import { Folded } from '../../components/Folded';
import { Icon } from '../../components/Icon';
import { Words } from '../../components/Words';
import { useUser } from '../../context/ServicesContext';
import { useDates } from '../../utils/useDates';
import { dotted } from '../../utils/words';

const ICONS = {
  created: 'add',
  edited: 'create',
  submitted: 'arrow-up',
  taken_back: 'arrow-undo',
  returned: 'return-down-back',
  sent: 'paper-plane',
  received: 'mail',
  read: 'eye',
  corrected: 'create',
  file_added: 'attach',
  file_removed: 'trash',
  disposed: 'arrow-redo',
  done: 'checkmark',
  withdrawn: 'close',
  archived: 'archive',
  unarchived: 'file-tray',
  printed: 'print',
  imported: 'cloud-upload',
};

/** A letter to many units is received by all at once, which takes one line. */
function withDeliveriesJoined(events, unitId, nameMany) {
  const elsewhere = events.filter((event) => event.kind === 'received' && event.unit_id !== unitId);
  if (elsewhere.length < 2) return events;
  return events.flatMap((event) => {
    if (event === elsewhere[0]) return { ...event, unit_name: nameMany(elsewhere.length) };
    return elsewhere.includes(event) ? [] : event;
  });
}

function Step({ event, last }) {
  const { t } = useTranslation();
  const dates = useDates();
  const who = event.kind === 'received' ? event.unit_name : (event.actor_name ?? event.unit_name);
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className="h-8 w-8 items-center justify-center rounded-full bg-accent-tint">
          <Icon name={`${ICONS[event.kind]}-outline`} tone="accent" size={16} />
        </View>
        {!last && <View className="w-px flex-1 bg-line" />}
      </View>
      <View className={`flex-1 ${last ? '' : 'pb-3'}`}>
        <Words look="medium">{t(`events.${event.kind}`)}</Words>
        <Words look="small" tone="soft">
          {dotted(who, dates.moment(event.at))}
        </Words>
        {event.note && <Words look="small">{event.note}</Words>}
        <Changes changes={event.changes} />
      </View>
    </View>
  );
}

export function Timeline({ letter }) {
  const { t } = useTranslation();
  const { unit_id } = useUser();
  const events = [
    ...withDeliveriesJoined(letter.events, unit_id, (n) => t('units.count', { n })),
  ].reverse();
  if (!events.length) return null;
  return (
    <Card title={t('letter.timeline')}>
      <View>
        <Folded shown={10}>
          {events.map((event, place) => (
            <Step key={event.id} event={event} last={place === events.length - 1} />
          ))}
        </Folded>
      </View>
    </Card>
  );
}
