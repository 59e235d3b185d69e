import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useOnline } from '../../context/ServicesContext';

/** What a fruitless search shows: where else the letter may be. */
export function NothingFound({ params: { box, q, ...filters } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filtered = Object.values(filters).some((value) => value && value !== 'all');
  const online = useOnline();
  const hint = filtered ? 'search.filteredHint' : 'search.noneHint';
  return (
    <Notice
      icon="search-outline"
      title={t('search.none')}
      hint={t(online ? hint : 'search.offlineHint')}
    >
      {box !== 'archive' && (
        <Button
          label={t('search.inArchive')}
          icon="archive-outline"
          onPress={() => navigation.navigate('Archive', { search: { text: q } })}
        />
      )}
    </Notice>
  );
}
