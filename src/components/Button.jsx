import { Pressable, View } from 'react-native';
import { useOnline } from '../context/ServicesContext';
import { useBusyPress } from '../utils/useBusyPress';
import { Icon, Spinner } from './Icon';
import { Words } from './Words';

const LOOKS = {
  main: { ground: 'bg-green', tone: 'ink' },
  quiet: { ground: 'bg-well', tone: 'strong' },
  onPage: { ground: 'bg-card', tone: 'strong' },
  danger: { ground: 'bg-danger-tint', tone: 'danger' },
  link: { ground: '', tone: 'accent' },
};

/** A pill. Those that `grow` share a row between them. One that `needsServer` is disabled offline. */
export function Button({
  label,
  icon,
  look = 'main',
  onPress,
  disabled,
  needsServer,
  grow,
  className = '',
}) {
  const [press, busy] = useBusyPress(onPress);
  const online = useOnline();
  const off = Boolean(disabled || (needsServer && !online));
  const { ground, tone } = LOOKS[look];
  const share = look === 'main' ? 'grow-[3] px-3' : 'grow px-3';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={off}
      onPress={() => press()}
      className={`min-h-12 max-w-full flex-row items-center justify-center rounded-3xl py-2 active:opacity-70 ${grow ? share : 'px-5'} ${ground} ${off ? 'opacity-40' : ''} ${className}`}
    >
      <View className={`shrink flex-row items-center gap-2 ${busy ? 'opacity-0' : ''}`}>
        {icon && <Icon name={icon} tone={tone} size={19} />}
        <Words look="heading" tone={tone} className="shrink text-center">
          {label}
        </Words>
      </View>
      {/* Over the label, since a button that widened would move its neighbours. */}
      {busy && (
        <View className="absolute inset-0 justify-center">
          <Spinner tone={tone} />
        </View>
      )}
    </Pressable>
  );
}

export function IconButton({ label, icon, tone = 'strong', onPress, disabled, needsServer }) {
  const [press, busy] = useBusyPress(onPress);
  const online = useOnline();
  const off = Boolean(disabled || (needsServer && !online));
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={off}
      onPress={() => press()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${off ? 'opacity-40' : ''}`}
    >
      {busy ? <Spinner tone={tone} /> : <Icon name={icon} tone={tone} size={23} />}
    </Pressable>
  );
}
