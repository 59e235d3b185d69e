import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { MovingView } from './MovingView';
import { FailureNotice } from './Notice';

const WIDTHS = ['45%', '92%', '60%'];
const PULSE = {
  style: { gap: 12 },
  from: { opacity: 1 },
  animate: { opacity: 0.45 },
  transition: { type: 'timing', duration: 800, loop: true },
};

export function Skeletons({ cards = 3 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2.5">
      {Array.from({ length: cards }, (_, card) => (
        <Card key={card}>
          <MovingView {...PULSE}>
            {WIDTHS.map((width) => (
              <View key={width} className="h-3.5 rounded-full bg-well" style={{ width }} />
            ))}
          </MovingView>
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
