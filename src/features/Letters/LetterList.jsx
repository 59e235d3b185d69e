import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { PagedList, useRows } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { useAccount, useOnline } from '../../context/ServicesContext';
import {
  useChangeLetterMutation,
  useLettersInfiniteQuery,
} from '../../services/Letters/lettersApi';
import { useDates } from '../../utils/useDates';
import { useFeedback } from '../../utils/useFeedback';
import { useSaved } from '../Saved/useSaved';
import { fromWiderList } from './fromWiderList';
import { LetterRow } from './LetterRow';
import { NothingFound } from './NothingFound';

/** The saved rows show at once, and stay if the server does not answer. */
function useLetterRows(params) {
  const { letters } = useAccount();
  const online = useOnline();
  const { today } = useDates();
  const query = useLettersInfiniteQuery(params);
  const fetched = useRows(query);
  const asked = JSON.stringify(params);
  const readSaved = useCallback(() => letters.readList(JSON.parse(asked)), [letters, asked]);
  const saved = useSaved(readSaved, !fetched && (!params.q || !online));
  const readWider = useCallback(
    () => fromWiderList(letters, JSON.parse(asked), today()),
    [letters, asked, today],
  );
  const picked = useSaved(readWider, !fetched && !online);
  return { query, rows: fetched ?? saved ?? picked };
}

/** The letters that `params` ask for. `empty` is `{ icon, title, hint }`, or false for no notice. */
export function LetterList({ params, header, empty }) {
  const navigation = useNavigation();
  const { failed } = useFeedback();
  const [changeLetter] = useChangeLetterMutation();
  const { query, rows } = useLetterRows(params);
  const shown = useRef();
  shown.current = rows;

  const open = useCallback(
    (id) => {
      const ids = shown.current.map((row) => row.id);
      navigation.navigate('Letter', { id, following: ids.slice(ids.indexOf(id) + 1) });
    },
    [navigation],
  );
  const read = useCallback(
    (id) => changeLetter({ id, path: '/read' }).unwrap().catch(failed),
    [changeLetter, failed],
  );
  const renderItem = useCallback(
    ({ item }) => <LetterRow letter={item} search={params.q} onOpen={open} onRead={read} />,
    [params.q, open, read],
  );

  return (
    <PagedList
      query={query}
      rows={rows}
      renderItem={renderItem}
      header={header}
      empty={params.q ? <NothingFound params={params} /> : empty ? <Notice {...empty} /> : null}
    />
  );
}
