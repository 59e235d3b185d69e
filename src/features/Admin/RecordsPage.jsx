import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AddButton } from '../../components/list/AddButton';
import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { SearchBox } from '../../components/SearchBox';

/** The page of users or of categories (`kind`): search, list, add one, or import many. */
export function RecordsPage({ kind, icon, useList, renderItem, onAdd, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [q, setSearch] = useState();
  return (
    <Page
      title={t(`${kind}.title`)}
      search={<SearchBox label={t(`${kind}.search`)} onSearch={setSearch} />}
    >
      <PagedList
        query={useList({ q })}
        renderItem={renderItem}
        header={
          !q && (
            <Button
              label={t('import.open')}
              icon="cloud-upload-outline"
              look="onPage"
              onPress={() => navigation.navigate('Import', { kind })}
            />
          )
        }
        empty={
          <Notice
            icon={q ? 'search-outline' : icon}
            title={t(q ? 'search.nothing' : `${kind}.first`)}
            hint={t(q ? 'search.nothingHint' : 'admin.emptyHint')}
          />
        }
      />
      <AddButton label={t(`${kind}.add`)} onPress={onAdd} />
      {children}
    </Page>
  );
}
