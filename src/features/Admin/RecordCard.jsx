import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CardButton } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RowText } from '../../components/Row';
import { Tag } from '../../components/Tag';

/** A unit, user or category in its list. */
export function RecordCard({ record, title, detail, onPress }) {
  const { t } = useTranslation();
  return (
    <CardButton onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <RowText title={title} detail={detail} lines={3} />
        <Icon name="chevron-forward" tone="soft" size={18} />
      </View>
      {!record.active && <Tag label={t('active.false')} />}
      {record.active && record.activated === false && (
        <Tag tone="warning" label={t('users.invited')} />
      )}
    </CardButton>
  );
}
