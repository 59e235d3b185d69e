import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddButton } from '../../components/list/AddButton';
import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';
import { CountersSheet } from '../../features/Admin/CountersSheet';
import { RecordCard } from '../../features/Admin/RecordCard';
import { UnitSheet } from '../../features/Admin/UnitSheet';
import { useAdminUnitsQuery } from '../../services/Admin/adminApi';
import { indentOf, unitTree } from '../../utils/unitTree';
import { dotted, matchesSearch } from '../../utils/words';

export function UnitsScreen() {
  const { t } = useTranslation();
  const query = useAdminUnitsQuery();
  const units = query.data && unitTree(query.data);
  const [search, setSearch] = useState();
  const [editing, setEditing] = useState(null);
  const [counting, setCounting] = useState(false);

  return (
    <Page
      title={t('units.title')}
      search={<SearchBox label={t('units.search')} pause={0} onSearch={setSearch} />}
    >
      <PagedList
        query={query}
        rows={units?.filter(({ name, code }) => matchesSearch([name, code], search))}
        empty={
          search ? (
            <Notice
              icon="search-outline"
              title={t('search.nothing')}
              hint={t('search.nothingHint')}
            />
          ) : (
            <Notice icon="business-outline" title={t('units.empty')} hint={t('units.emptyHint')} />
          )
        }
        renderItem={({ item: unit }) => (
          <View style={search ? undefined : indentOf(unit)}>
            <RecordCard
              record={unit}
              title={unit.name}
              detail={dotted(
                unit.code,
                unit.parent_name && t('units.under', { name: unit.parent_name }),
              )}
              onPress={() => setEditing({ unit })}
            />
          </View>
        )}
      />
      <AddButton label={t('units.add')} onPress={() => setEditing({})} />
      {editing && (
        <UnitSheet
          {...editing}
          units={units ?? []}
          onCounters={() => setCounting(true)}
          onClose={() => setEditing(null)}
        />
      )}
      {counting && <CountersSheet {...editing} onClose={() => setCounting(false)} />}
    </Page>
  );
}
