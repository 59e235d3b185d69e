import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/Icon';
import { RowText } from '../../components/Row';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { Pending } from '../../components/Skeletons';
import { useOpeningsQuery } from '../../services/Letters/lettersApi';
import { useDates } from '../../utils/useDates';
import { dotted } from '../../utils/words';

export const OpeningsSheet = sheetOf('actions.openings', function Openings({ letter }) {
  const { t } = useTranslation();
  const dates = useDates();
  const query = useOpeningsQuery(letter.id);
  return (
    <SheetBody>
      {query.data?.map(({ user_id, full_name, attachment_id, file_name, times, last_at }) => (
        <View key={`${user_id} ${attachment_id}`} className="flex-row items-center gap-3">
          <IconTile name={attachment_id ? 'document-text-outline' : 'eye-outline'} />
          <RowText
            title={full_name}
            detail={dotted(file_name, t('letter.opened', { n: times, at: dates.moment(last_at) }))}
          />
        </View>
      )) ?? <Pending query={query} cards={1} />}
    </SheetBody>
  );
});
