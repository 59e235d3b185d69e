import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useField } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { useRows } from '../../components/list/PagedList';
import { PickRow } from '../../components/Row';
import { SearchBox } from '../../components/SearchBox';
import { SheetBody, sheetOf } from '../../components/Sheet';
import { Pending } from '../../components/Skeletons';
import { Words } from '../../components/Words';
import { useCategoriesInfiniteQuery } from '../../services/Directory/directoryApi';
import { dotted } from '../../utils/words';

export const categoryName = (category) => category && dotted(category.code, category.name);

/** The server's copy of a recent category is the newer, and a `whole` list shows which are gone. */
function recentFirst(listed, recent, whole) {
  const first = recent.flatMap(
    (saved) => listed.find(({ id }) => id === saved.id) ?? (whole ? [] : saved),
  );
  return [...new Set([...first, ...listed])];
}

/** A sheet's body in which one archive category is searched for and chosen. */
export function CategoryChoice({ chosenId, onChoose, recent = [], ...body }) {
  const { t } = useTranslation();
  const [q, setSearch] = useState();
  const query = useCategoriesInfiniteQuery({ q }, { refetchOnMountOrArgChange: true });
  const listed = useRows(query);
  const categories = listed && !q ? recentFirst(listed, recent, !query.hasNextPage) : listed;
  return (
    <SheetBody
      top={<SearchBox onCard label={t('categories.searchOne')} onSearch={setSearch} />}
      {...body}
    >
      {!categories && <Pending query={query} cards={1} />}
      {categories?.length === 0 && (
        <Words tone="soft">{t(q ? 'search.nothing' : 'categories.askAdmin')}</Words>
      )}
      <View role="radiogroup" aria-label={t('fields.category_id')}>
        {categories?.map((category) => (
          <PickRow
            key={category.id}
            role="radio"
            title={categoryName(category)}
            detail={dotted(
              recent.some(({ id }) => id === category.id) && t('categories.recent'),
              t('categories.kept', { n: category.retention_years }),
            )}
            chosen={category.id === chosenId}
            onPress={() => onChoose(category)}
          />
        ))}
      </View>
      {query.hasNextPage && (
        <Button label={t('common.showMore')} look="link" onPress={query.fetchNextPage} />
      )}
    </SheetBody>
  );
}

const CategorySheet = sheetOf('fields.category_id', CategoryChoice);

/** A form's field whose value is a whole category. */
export function CategoryField({ optional, hint, ...props }) {
  const { t } = useTranslation();
  const field = useField({ ...props, label: t('fields.category_id') });
  const [open, setOpen] = useState(false);

  function choose(category) {
    field.setValue(category);
    setOpen(false);
  }

  return (
    <PickerField
      field={field}
      icon="folder-outline"
      text={categoryName(field.value)}
      prompt={t('categories.choose')}
      optional={optional}
      hint={hint}
      onOpen={() => setOpen(true)}
    >
      {open && (
        <CategorySheet
          chosenId={field.value?.id}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </PickerField>
  );
}
