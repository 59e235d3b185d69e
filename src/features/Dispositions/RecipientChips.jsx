import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Wrap } from '../../components/Chip';
import { Field, useField } from '../../components/form/Field';
import { SearchBox } from '../../components/SearchBox';
import { Pending } from '../../components/Skeletons';
import { Words } from '../../components/Words';
import { useUser } from '../../context/ServicesContext';
import {
  useColleaguesQuery,
  useRecentRecipientsQuery,
} from '../../services/Directory/directoryApi';
import { toggled } from '../../utils/toggled';
import { dotted, matchesSearch } from '../../utils/words';
import { useOtherUnits } from '../Letters/useOtherUnits';

const SUGGESTED = 6;
const FOUND = 12;

/** Everyone a letter can be disposed to: recent recipients, then colleagues, then other units. */
function useCandidates() {
  const user = useUser();
  const query = useColleaguesQuery(undefined, { refetchOnMountOrArgChange: true });
  const recentQuery = useRecentRecipientsQuery();
  const { units = [] } = useOtherUnits();
  // Chips that changed places under the thumb would send a letter to the wrong person.
  if (!query.data || recentQuery.isLoading) return { query };

  const all = [
    ...query.data
      .filter(({ id }) => id !== user.id)
      .map(({ id, full_name, post }) => ({
        id,
        field: 'to_user_ids',
        name: full_name,
        detail: post,
      })),
    ...units.map(({ id, name, code }) => ({ id, field: 'to_unit_ids', name, detail: code })),
  ];
  const recent = (recentQuery.data ?? []).flatMap(
    ({ id }) => all.find((candidate) => candidate.id === id) ?? [],
  );
  const candidates = [...new Set([...recent, ...all])];
  const usual = candidates.filter(
    (candidate) => recent.includes(candidate) || candidate.field === 'to_user_ids',
  );
  return { query, candidates, suggested: usual.slice(0, SUGGESTED) };
}

export function RecipientChips({ form }) {
  const { t } = useTranslation();
  const { query, candidates, suggested } = useCandidates();
  const recipients = useField({ form, name: 'to_user_ids' });
  const [searching, setSearching] = useState(false);
  const [search, setSearch] = useState();
  if (!candidates) return <Pending query={query} cards={1} />;

  const isChosen = ({ id, field }) => form.values[field].includes(id);
  const matches = ({ name, detail }) => matchesSearch([name, detail], search);
  const found = searching ? candidates.filter(matches).slice(0, FOUND) : suggested;
  const shown = candidates.filter((candidate) => found.includes(candidate) || isChosen(candidate));

  return (
    <Field {...recipients} fault={recipients.fault ?? form.errors.to_unit_ids}>
      {searching && (
        <SearchBox onCard autoFocus label={t('dispose.search')} pause={0} onSearch={setSearch} />
      )}
      <Wrap>
        {shown.map((candidate) => {
          const { id, field, name, detail } = candidate;
          return (
            <Chip
              key={id}
              label={searching ? dotted(name, detail) : name}
              chosen={isChosen(candidate)}
              onPress={() => form.setFieldValue(field, toggled(form.values[field], id))}
            />
          );
        })}
        {!searching && (
          <Chip
            role="button"
            icon="search-outline"
            label={t('dispose.search')}
            onPress={() => setSearching(true)}
          />
        )}
      </Wrap>
      {searching && !found.length && <Words tone="soft">{t('search.nothing')}</Words>}
    </Field>
  );
}
