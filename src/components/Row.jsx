import { Pressable, View } from 'react-native';
import { useOnline } from '../context/ServicesContext';
import { useBusyPress } from '../utils/useBusyPress';
import { Icon, IconTile, Spinner } from './Icon';
import { Words } from './Words';

export function RowText({ title, detail, lines, children }) {
  return (
    <View className="shrink grow">
      <Words look="medium" numberOfLines={lines}>
        {title}
      </Words>
      {Boolean(detail) && (
        <Words look="small" tone="soft">
          {detail}
        </Words>
      )}
      {children && <View className="pt-1">{children}</View>}
    </View>
  );
}

/** A line in a card, with a tinted icon, that leads somewhere. `children` stand below its words. */
export function Row({ icon, tone, title, detail, onPress, needsServer, children }) {
  const [press, busy] = useBusyPress(onPress);
  const off = !useOnline() && Boolean(needsServer);
  return (
    <Pressable
      role="button"
      disabled={off}
      onPress={() => press()}
      className={`min-h-12 flex-row items-center gap-3 active:opacity-60 ${off ? 'opacity-40' : ''}`}
    >
      {icon && <IconTile name={icon} tone={tone} />}
      <RowText title={title} detail={detail} lines={3}>
        {children}
      </RowText>
      {busy ? <Spinner /> : <Icon name="chevron-forward" tone="soft" size={18} />}
    </Pressable>
  );
}

const MARKS = {
  checkbox: ['square-outline', 'checkbox'],
  radio: ['radio-button-off', 'radio-button-on'],
};

/** A line in a picker. */
export function PickRow({ role = 'checkbox', title, detail, chosen, onPress }) {
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      className="min-h-12 shrink grow flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <Icon name={MARKS[role][Number(chosen)]} tone={chosen ? 'accent' : 'soft'} size={24} />
      <RowText title={title} detail={detail} lines={chosen ? undefined : 4} />
    </Pressable>
  );
}
