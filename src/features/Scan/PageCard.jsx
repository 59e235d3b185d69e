import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../context/ConfirmContext';
import { useAccount } from '../../context/ServicesContext';
import { quietly } from '../../utils/quietly';
import { usePictureUri } from '../Viewer/usePictureUri';

function Thumbnail({ page, label }) {
  const { desk } = useAccount();
  const [bytes, setBytes] = useState();
  useEffect(() => void quietly(desk.readBlob(page.blob)).then(setBytes), [desk, page.blob]);
  const uri = usePictureUri(bytes, 'image/jpeg');
  return (
    <View className="aspect-square flex-1 overflow-hidden rounded-2xl bg-well p-1">
      {uri && (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          cachePolicy="none"
          style={{ flex: 1, transform: [{ rotate: `${page.turns * 90}deg` }] }}
        />
      )}
    </View>
  );
}

/** One photographed page, with all that can be done to it. */
export function PageCard({ entryId, page, place, last, onRetake }) {
  const { t } = useTranslation();
  const { desk } = useAccount();
  const confirm = useConfirm();
  const name = t('scan.page', { n: place + 1 });
  const arrange = (change) => desk.arrangePages(entryId, change);
  const without = (pages) => pages.filter(({ blob }) => blob !== page.blob);
  const putAt = (to, moved = page) =>
    arrange((pages) => [...without(pages).slice(0, to), moved, ...without(pages).slice(to)]);

  async function remove() {
    if (await confirm('removePage', { name })) await arrange(without);
  }

  const tool = (action, icon, onPress, more) => (
    <IconButton label={`${t(`scan.${action}`)}: ${name}`} icon={icon} onPress={onPress} {...more} />
  );
  return (
    <Card title={name}>
      <View className="flex-row items-center gap-3">
        <Thumbnail page={page} label={name} />
        <View className="w-[88px] flex-row flex-wrap justify-center">
          {tool('up', 'arrow-up', () => putAt(place - 1), { disabled: place === 0 })}
          {tool('down', 'arrow-down', () => putAt(place + 1), { disabled: last })}
          {tool('rotate', 'refresh', () => putAt(place, { ...page, turns: (page.turns + 1) % 4 }))}
          {tool('retake', 'camera-reverse-outline', onRetake)}
          {tool('remove', 'trash-outline', remove, { tone: 'danger' })}
        </View>
      </View>
    </Card>
  );
}
