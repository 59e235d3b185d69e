import { useMemo, useState } from 'react';
import { FlatList, Keyboard, RefreshControl, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { Spinner } from '../Icon';
import { COLUMN } from '../Page';
import { Setback } from '../Setback';
import { Pending } from '../Skeletons';

/** The rows of a query, paged or whole. One that moved between two pages is shown once. */
export function useRows({ currentData }) {
  return useMemo(() => {
    const rows = currentData?.pages?.flatMap((page) => page.items) ?? currentData;
    return rows && [...new Map(rows.map((row) => [row.id, row])).values()];
  }, [currentData]);
}

const idOf = (row) => String(row.id);

/** A list with its loading, empty and error states, pull-to-refresh and endless paging. */
export function PagedList({ query, rows: given, renderItem, header, empty }) {
  const { colors } = usePalette();
  const fetched = useRows(query);
  const rows = given ?? fetched;
  const [pulled, setPulled] = useState(false);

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
          {rows && !query.isFetchNextPageError && <Setback query={query} />}
        </View>
      }
      ListEmptyComponent={rows ? empty : <Pending query={query} />}
      ListFooterComponent={
        query.isFetchNextPageError && !query.isFetching ? (
          <Setback query={query} onRetry={query.fetchNextPage} />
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
