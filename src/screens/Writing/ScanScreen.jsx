import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice, Remark } from '../../components/Notice';
import { Page } from '../../components/Page';
import { ActionBar } from '../../components/PageBody';
import { SCAN_PAGES } from '../../constants/phone';
import { useAccount, useDevice } from '../../context/ServicesContext';
import { PageCard } from '../../features/Scan/PageCard';
import { useBindScan } from '../../features/Scan/useBindScan';
import { useEntry } from '../../features/Writing/useWork';
import { useFeedback } from '../../utils/useFeedback';

export function ScanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const device = useDevice();
  const { desk } = useAccount();
  const { failureText } = useFeedback();
  const bindScan = useBindScan();
  const pages = useEntry(entryId)?.pages ?? [];
  const list = useRef(null);
  const [failure, setFailure] = useState(null);
  const full = pages.length >= SCAN_PAGES;

  const attempt = (work) => work.then(() => setFailure(null), setFailure);
  const shoot = () => attempt(desk.photograph(entryId)).then(() => list.current?.scrollToEnd());
  const finish = () => attempt(bindScan(entryId).then(navigation.goBack));

  async function addFromGallery() {
    const photos = await device.pickPhotos();
    for (const photo of photos.slice(0, SCAN_PAGES - pages.length))
      await desk.addPage(entryId, photo);
  }

  return (
    <Page title={t('scan.title')}>
      <FlatList
        ref={list}
        data={pages}
        keyExtractor={({ blob }) => blob}
        renderItem={({ item, index }) => (
          <PageCard
            entryId={entryId}
            page={item}
            place={index}
            last={index === pages.length - 1}
            onRetake={() => attempt(desk.photograph(entryId, item.blob))}
          />
        )}
        ListEmptyComponent={
          <Notice icon="scan-outline" title={t('scan.empty')} hint={t('scan.emptyHint')} />
        }
        contentContainerClassName="w-full max-w-md gap-2.5 self-center p-3.5"
      />
      <ActionBar>
        {(failure || full) && (
          <View className="w-full">
            <Remark
              tone="warning"
              text={failure ? failureText(failure) : t('scan.full', { n: SCAN_PAGES })}
            />
          </View>
        )}
        <Button
          label={t('scan.gallery')}
          icon="images-outline"
          look="quiet"
          grow
          disabled={full}
          onPress={() => attempt(addFromGallery())}
        />
        <Button
          label={t('scan.shoot')}
          icon="camera"
          look={pages.length ? 'quiet' : 'main'}
          grow
          disabled={full}
          onPress={shoot}
        />
        {pages.length > 0 && (
          <Button
            label={t('scan.finish', { n: pages.length })}
            icon="checkmark"
            className="w-full"
            onPress={finish}
          />
        )}
      </ActionBar>
    </Page>
  );
}
