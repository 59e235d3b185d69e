import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { Words } from '../../components/Words';

export const MOST_ZOOM = 4;
const STEP = 0.5;

export function ZoomBar({ zoom, onZoom, page = 1, pageCount = 1 }) {
  const { t } = useTranslation();
  return (
    <View
      className="flex-row items-center bg-ink pl-5 pr-3 pt-1.5"
      style={{ paddingBottom: useSafeAreaInsets().bottom + 6 }}
    >
      <Words look="label" tone="on-ink" className="flex-1">
        {t('viewer.page', { n: page, total: pageCount })}
      </Words>
      <IconButton
        label={t('viewer.zoomOut')}
        icon="remove"
        tone="on-ink"
        disabled={zoom <= 1}
        onPress={() => onZoom(Math.max(1, zoom - STEP))}
      />
      <Words
        look="label"
        tone="on-ink"
        className="min-w-12 text-center"
      >{`${Math.round(zoom * 100)}%`}</Words>
      <IconButton
        label={t('viewer.zoomIn')}
        icon="add"
        tone="on-ink"
        disabled={zoom >= MOST_ZOOM}
        onPress={() => onZoom(Math.min(MOST_ZOOM, zoom + STEP))}
      />
    </View>
  );
}
