import { writesLetters } from '@warkat/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoreMenu } from '../../components/MoreMenu';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { useUser } from '../../context/ServicesContext';
import { useSharePaper } from '../../features/Agenda/useSharePaper';
import { ArchiveFilters, archiveParams, NO_FILTERS } from '../../features/Archive/ArchiveFilters';
import { LetterList } from '../../features/Letters/LetterList';
import { paper } from '../../services/Letters/papers';

export function ArchiveScreen({ navigation, route }) {
  const { t } = useTranslation();
  const user = useUser();
  const sharePaper = useSharePaper();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [q, setSearch] = useState();
  // A search that another tab hands over is for the whole archive.
  const handed = route.params?.search;
  useEffect(() => setFilters(NO_FILTERS), [handed]);
  const narrowed = archiveParams(filters);
  const params = { box: 'archive', ...narrowed, q };
  const empty = Object.keys(narrowed).length
    ? { title: t('search.none'), hint: t('archive.loosen') }
    : { title: t('archive.empty'), hint: t('archive.emptyHint') };

  const menu = [
    {
      label: t('agenda.xlsx'),
      icon: 'grid-outline',
      needsServer: true,
      onPress: () => sharePaper(paper('/archive.xlsx', t('tabs.Archive'), params)),
    },
    writesLetters(user) && {
      label: t('import.letters.title'),
      icon: 'cloud-upload-outline',
      needsServer: true,
      onPress: () => navigation.navigate('Import', { kind: 'letters' }),
    },
  ];

  return (
    <Page
      tab
      title={t('tabs.Archive')}
      subtitle={user.unit_name}
      tools={<MoreMenu items={menu} />}
      search={<SearchBox label={t('archive.search')} handed={handed} onSearch={setSearch} />}
    >
      <LetterList
        params={params}
        header={<ArchiveFilters filters={filters} onChange={setFilters} />}
        empty={{ icon: 'archive-outline', ...empty }}
      />
    </Page>
  );
}
