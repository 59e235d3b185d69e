import { useUser } from '../../context/ServicesContext';
import { useCountsQuery } from '../../services/Letters/lettersApi';
import { useFreshOrSaved } from '../Saved/useSaved';

export const useCounts = () =>
  useFreshOrSaved(useCountsQuery(undefined, { skip: useUser().role === 'admin' }), 'counts');
