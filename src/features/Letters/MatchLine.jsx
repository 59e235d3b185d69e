import { foldText } from '@warkat/rules';
import { useTranslation } from 'react-i18next';
import { Words } from '../../components/Words';

/** Why a search found a letter, with the words that matched marked. */
export function MatchLine({ match, search }) {
  const { t } = useTranslation();
  const sought = foldText(search).split(' ');
  const isSought = (word) => sought.some((piece) => foldText(word).includes(piece));
  return (
    <Words look="small" tone="soft" numberOfLines={3}>
      {t('search.foundIn', { place: match.file_name ?? t(`search.places.${match.field}`) })}
      {match.excerpt && ': '}
      {match.excerpt?.split(/(\s+)/).map((word, place) =>
        isSought(word) ? (
          <Words key={place} look="label" tone="accent" className="bg-accent-tint">
            {word}
          </Words>
        ) : (
          word
        ),
      )}
    </Words>
  );
}
