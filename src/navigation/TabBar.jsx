import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { COLUMN } from '../components/Page';
import { Words } from '../components/Words';
import { useCounts } from '../features/Letters/useCounts';

const ICONS = {
  Inbox: 'mail',
  Outbox: 'paper-plane',
  Archive: 'archive',
  Admin: 'settings',
  Profile: 'person',
};
const BADGES = { Inbox: 'unread', Profile: 'log_flags' };

function Tab({ name, active, badge, crowded, onPress }) {
  const { t } = useTranslation();
  const tone = active ? 'green' : 'on-ink-soft';
  const n = badge > 999 ? '999+' : badge;
  const label = t(`tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-selected={active}
      aria-label={badge ? `${label}, ${t(`tabs.${BADGES[name]}`, { n })}` : label}
      onPress={onPress}
      className={`min-h-16 items-center justify-center gap-1 py-2 active:opacity-60 ${crowded ? 'flex-auto' : 'flex-1'}`}
    >
      <Icon name={active ? ICONS[name] : `${ICONS[name]}-outline`} tone={tone} size={23} />
      <Words look="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Words>
      {badge > 0 && (
        <View className="absolute left-1/2 top-1 ml-1 min-w-5 items-center rounded-full bg-badge px-1.5 py-0.5">
          <Words look="tag" tone="on-ink" maxFontSizeMultiplier={1.2}>
            {n}
          </Words>
        </View>
      )}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const counts = useCounts();
  return (
    <View className="bg-page">
      <View className="rounded-t-3xl bg-ink" style={{ paddingBottom: insets.bottom }}>
        <View role="tablist" className={`${COLUMN} flex-row px-1`}>
          {state.routes.map(({ name }, index) => (
            <Tab
              key={name}
              name={name}
              active={index === state.index}
              crowded={state.routes.length > 4}
              badge={counts?.[BADGES[name]]}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
