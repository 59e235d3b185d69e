import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { usePalette } from '../context/PaletteContext';
import { useOnline } from '../context/ServicesContext';
import { useBackButton } from '../utils/useBackButton';
import { useBusyPress } from '../utils/useBusyPress';
import { IconButton } from './Button';
import { Icon, Spinner } from './Icon';
import { OfflineReason } from './PageBody';
import { Words } from './Words';

/** Paper's own item cuts its label off at one line. */
function Item({ label, icon, disabled, onPress }) {
  return (
    <Pressable
      role="menuitem"
      disabled={disabled}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-3 px-4 py-2 active:opacity-60 ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} tone="soft" />
      <Words look="medium" className="shrink">
        {label}
      </Words>
    </Pressable>
  );
}

/** A header's menu. `items` are `{ label, icon, onPress, needsServer }`; falsy ones are left out. */
export function MoreMenu({ label, icon = 'ellipsis-vertical', items }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { colors } = usePalette();
  const [open, setOpen] = useState(false);
  const close = useCallback(() => setOpen(false), []);
  // Paper's menu passes Back on, which would leave the screen too.
  useBackButton(open, close);
  const [choose, busy] = useBusyPress((item) => {
    close();
    return item.onPress();
  });
  const offered = items.filter(Boolean);
  if (!offered.length) return null;
  if (busy)
    return (
      <View className="w-11">
        <Spinner tone="on-ink" />
      </View>
    );

  const name = label ?? t('common.more');
  const button = (
    <IconButton label={name} icon={icon} tone="on-ink" onPress={() => setOpen(true)} />
  );
  if (!open) return button;
  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      // The app draws under the status bar, so the anchor's place already counts it.
      statusBarHeight={0}
      onDismiss={close}
      overlayAccessibilityLabel={t('common.dismiss')}
      contentStyle={{ maxWidth: 280, borderRadius: 20, borderWidth: 1, borderColor: colors.line }}
    >
      <View role="menu" aria-label={name}>
        {offered.map((item) => (
          <Item
            key={item.label}
            label={item.label}
            icon={item.icon}
            disabled={item.needsServer && !online}
            onPress={() => choose(item)}
          />
        ))}
      </View>
      <View className="max-w-64 px-3">
        {offered.some((item) => item.needsServer) && <OfflineReason />}
      </View>
    </Menu>
  );
}
