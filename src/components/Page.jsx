import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../context/ServicesContext';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Words } from './Words';

/** On a tablet, content keeps to a readable width in the middle. */
export const COLUMN_WIDTH = 720;
export const COLUMN = 'w-full max-w-[720px] self-center';

function OfflineBanner() {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <View
      role="status"
      className="-mt-6 flex-row items-center justify-center gap-2 bg-warning-tint px-4 pb-2 pt-8"
    >
      <Icon name="cloud-offline-outline" tone="warning" size={17} />
      <Words look="label" tone="warning" className="shrink">
        {t('offline.banner')}
      </Words>
    </View>
  );
}

/** A screen under its ink header. A `tab` has no way back; `tools` and `search` sit in the header. */
export function Page({
  title,
  subtitle,
  tab,
  titleLook = tab ? 'headline' : 'title',
  tools,
  search,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      <View className="z-10 rounded-b-3xl bg-ink" style={{ paddingTop: top }}>
        <View className={`${COLUMN} gap-3 ${tab ? 'pb-4 pt-4' : 'py-2.5'}`}>
          <View className={`min-h-11 flex-row items-center pr-2 ${tab ? 'pl-[18px]' : 'pl-1.5'}`}>
            {!tab && (
              <IconButton
                label={t('common.back')}
                icon="arrow-back"
                tone="on-ink"
                onPress={navigation.goBack}
              />
            )}
            <View className="flex-1">
              <Words role="heading" look={titleLook} tone="on-ink" numberOfLines={2}>
                {title}
              </Words>
              {Boolean(subtitle) && (
                <Words look="small" tone="on-ink-soft" numberOfLines={1}>
                  {subtitle}
                </Words>
              )}
            </View>
            {tools}
          </View>
          {search && <View className={`px-[18px] ${tab ? '' : 'pb-1.5'}`}>{search}</View>}
        </View>
      </View>
      <OfflineBanner />
      {children}
    </View>
  );
}
