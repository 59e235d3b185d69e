import { Pressable } from 'react-native';
import { useOnline } from '../context/ServicesContext';
import { useBusyPress } from '../utils/useBusyPress';
import { Icon, Spinner } from './Icon';
import { Words } from './Words';

const LOOKS = {
  main: { ground: 'bg-green', tone: 'ink' },
  quiet: { ground: 'bg-well', tone: 'strong' },
  danger: { ground: 'bg-danger-tint', tone: 'danger' },
  link: { ground: '', tone: 'accent' },
};

/** A pill. One that `needsServer` is disabled offline. */
export function Button({
  label,
  icon,
  look = 'main',
  onPress,
  disabled,
  needsServer,
  className = '',
}) {
  const [press, busy] = useBusyPress(onPress);
  const online = useOnline();
  const off = Boolean(disabled || (needsServer && !online));
  const { ground, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={off}
      onPress={() => press()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-3xl px-5 py-2 active:opacity-70 ${ground} ${off ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={19} />}
      <Words look="heading" tone={tone} className="shrink text-center">
        {label}
      </Words>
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
