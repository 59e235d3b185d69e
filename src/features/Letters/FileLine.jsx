import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { IconTile } from '../../components/Icon';
import { Words } from '../../components/Words';
import { dotted, fileSize } from '../../utils/words';

const PICTURE = { name: 'image-outline', tone: 'info' };
const DOCUMENT = { name: 'document-text-outline', tone: 'danger' };

/** One file: its icon, name and size, then `tools` beside it and `children` below. */
export function FileLine({ file, tile, status, onOpen, tools, children }) {
  const { t, i18n } = useTranslation();
  const facts = dotted(
    file.page_count && t('files.pages', { n: file.page_count }),
    file.size_bytes && fileSize(file.size_bytes, i18n.language),
    status,
  );
  const label = (
    <>
      <IconTile {...(tile ?? (file.mime?.startsWith('image/') ? PICTURE : DOCUMENT))} />
      <View className="flex-1">
        <Words look="medium" numberOfLines={2} ellipsizeMode="tail">
          {file.file_name}
        </Words>
        <Words look="small" tone="soft">
          {facts}
        </Words>
      </View>
    </>
  );
  const shape = 'min-h-11 flex-1 flex-row items-center gap-3';

  return (
    <View className="gap-2">
      <View className="flex-row items-center">
        {onOpen ? (
          <Pressable role="button" onPress={onOpen} className={`${shape} active:opacity-60`}>
            {label}
          </Pressable>
        ) : (
          <View className={shape}>{label}</View>
        )}
        {tools}
      </View>
      {children}
    </View>
  );
}
