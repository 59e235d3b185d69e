import { INBOX_FILTERS, writesLetters } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/list/FilterChips';
import { AddButton } from '../../components/list/AddButton';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { useIsShort } from '../../components/useRoom';
import { useUser } from '../../context/ServicesContext';
import { AgendaButton } from '../../features/Agenda/AgendaButton';
import { LetterList } from '../../features/Letters/LetterList';
import { TodayCard } from '../../features/Letters/TodayCard';
import { UnsentCards, useHasUnsent } from '../../features/Unsent/UnsentCards';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [filter, setFilter] = useState('all');
  const [q, setSearch] = useState();
  const filters = INBOX_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }));
  const hasUnsent = useHasUnsent(true);
  const writes = writesLetters(user);
  const short = useIsShort();

  return (
    <Page
      tab
      title={t('tabs.Inbox')}
      subtitle={user.unit_name}
      tools={<AgendaButton box="inbox" />}
      search={<SearchBox label={t('inbox.search')} onSearch={setSearch} />}
    >
      <LetterList
        params={{ box: 'inbox', filter, q }}
        empty={
          (filter !== 'all' || !hasUnsent) && {
            icon: !short && 'mail-open-outline',
            title: t(`inbox.empty.${filter}`),
            hint: t(
              filter === 'all'
                ? `inbox.${writes ? 'emptyHint' : 'readerHint'}`
                : 'filters.emptyHint',
            ),
          }
        }
        header={
          <>
            {!q && <TodayCard />}
            <FilterChips
              label={t('common.filter')}
              options={filters}
              value={filter}
              onChange={setFilter}
            />
            {!q && <UnsentCards incoming />}
          </>
        }
      />
      {writes && (
        <AddButton
          tab
          label={t('register.title')}
          onPress={() => navigation.navigate('Register')}
        />
      )}
    </Page>
  );
}
