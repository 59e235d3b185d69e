import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, RefreshControl, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useOnline } from '../../context/ServicesContext';
import { useFeedback } from '../../utils/useFeedback';
import { Button } from '../Button';
import { Spinner } from '../Icon';
import { Remark } from '../Notice';
import { COLUMN } from '../Page';
import { Pending } from '../Skeletons';

/** The rows of a query, paged or whole. One that moved between two pages is shown once. */
export function useRows({ currentData }) {
  return useMemo(() => {
    const rows = currentData?.pages?.flatMap((page) => page.items) ?? currentData;
    return rows && [...new Map(rows.map((row) => [row.id, row])).values()];
  }, [currentData]);
}

const idOf = (row) => String(row.id);

function Setback({ failure, onRetry }) {
  const { t } = useTranslation();
  return (
    <Remark tone="warning" text={useFeedback().failureText(failure)}>
      <Button label={t('common.retry')} look="quiet" className="self-start" onPress={onRetry} />
    </Remark>
  );
}

/** A list with its loading, empty and error states, pull-to-refresh and endless paging. */
export function PagedList({ query, rows: given, renderItem, header, empty }) {
  const { colors } = usePalette();
  const online = useOnline();
  const fetched = useRows(query);
  const rows = given ?? fetched;
  const [pulled, setPulled] = useState(false);
  const failure = rows && online && !query.isFetching && query.error;

  async function pull() {
    setPulled(true);
    await query.refetch({ refetchCachedPages: false });
    setPulled(false);
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={idOf}
      renderItem={renderItem}
      ListHeaderComponent={
        <View className="gap-2.5">
          {header}
          {failure && !query.isFetchNextPageError && (
            <Setback failure={failure} onRetry={query.refetch} />
          )}
        </View>
      }
      ListEmptyComponent={rows ? empty : <Pending query={query} />}
      ListFooterComponent={
        failure && query.isFetchNextPageError ? (
          <Setback failure={failure} onRetry={query.fetchNextPage} />
        ) : query.hasNextPage && query.isFetching ? (
          <Spinner />
        ) : null
      }
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !query.isError && query.fetchNextPage()
      }
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={colors.accent} />
      }
      initialNumToRender={7}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={30}
      windowSize={5}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerClassName={`${COLUMN} gap-2.5 px-3.5 pb-32 ${header ? 'pt-2.5' : ''}`}
    />
  );
}
