import { Skeleton } from 'moti/skeleton';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { Card } from './Card';
import { FailureNotice } from './Notice';

const WIDTHS = ['45%', '92%', '60%'];

export function Skeletons({ cards = 3 }) {
  const { t } = useTranslation();
  const { colors } = usePalette();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2.5">
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card}>
          {WIDTHS.map((width) => (
            <Skeleton
              key={width}
              width={width}
              height={14}
              radius="round"
              colors={[colors.well, colors.page, colors.well]}
            />
          ))}
        </Card>
      ))}
    </View>
  );
}

/** Stands in for a query's data until there is some: skeletons, or why none came. */
export function Pending({ query, cards }) {
  return query.error && !query.isFetching ? (
    <FailureNotice failure={query.error} onRetry={query.refetch} />
  ) : (
    <Skeletons cards={cards} />
  );
}
