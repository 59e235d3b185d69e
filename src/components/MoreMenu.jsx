import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { useOnline } from '../context/ServicesContext';
import { useBackButton } from '../utils/useBackButton';
import { useBusyPress } from '../utils/useBusyPress';
import { IconButton } from './Button';
import { Spinner } from './Icon';
import { OfflineReason } from './PageBody';

const WHOLE_TITLE = { maxWidth: 220 };
const ROUNDED = { borderRadius: 20 };

/** A header's menu. `items` are `{ label, icon, onPress, needsServer }`; falsy ones are left out. */
export function MoreMenu({ label, icon = 'ellipsis-vertical', items }) {
  const { t } = useTranslation();
  const online = useOnline();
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
      contentStyle={ROUNDED}
    >
      <View role="menu" aria-label={name}>
        {offered.map((item) => (
          <Menu.Item
            key={item.label}
            title={item.label}
            leadingIcon={item.icon}
            contentStyle={WHOLE_TITLE}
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
