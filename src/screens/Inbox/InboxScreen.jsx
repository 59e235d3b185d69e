import { INBOX_FILTERS, writesLetters } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../components/Chip';
import { AddButton } from '../../components/list/AddButton';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { useUser } from '../../context/ServicesContext';
import { AgendaButton } from '../../features/Agenda/AgendaButton';
import { LetterList } from '../../features/Letters/LetterList';
import { TodayCard } from '../../features/Letters/TodayCard';
import { UnsentCards } from '../../features/Unsent/UnsentCards';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [filter, setFilter] = useState('all');
  const [q, setSearch] = useState();
  const filters = INBOX_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }));
  const writes = writesLetters(user);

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
        empty={{
          icon: 'mail-open-outline',
          title: t(`inbox.empty.${filter}`),
          hint: filter === 'all' && writes && t('inbox.emptyHint'),
        }}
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
