import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';

/** The ground on which each tone of text or icon stands. */
export const TINTS = {
  soft: 'bg-well',
  accent: 'bg-accent-tint',
  danger: 'bg-danger-tint',
  warning: 'bg-warning-tint',
  info: 'bg-info-tint',
};

export const Icon = memo(function Icon({ name, tone = 'strong', size = 22 }) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette().colors[tone]} />;
});

export function IconTile({ name, tone = 'accent' }) {
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-2xl ${TINTS[tone]}`}>
      <Icon name={name} tone={tone} />
    </View>
  );
}

export function Spinner({ tone = 'accent', size }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().colors[tone]}
      size={size}
    />
  );
}
