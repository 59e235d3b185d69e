import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useHasLargeText } from '../../components/useRoom';
import { Words } from '../../components/Words';
import { useUser } from '../../context/ServicesContext';
import { dotted } from '../../utils/words';
import { useCounts } from './useCounts';

/** The list behind each figure. */
export const TODAY_LISTS = {
  today: { box: 'inbox', filter: 'today' },
  awaiting_approval: { box: 'outbox', state: 'awaiting_approval' },
  returned_to_me: { box: 'outbox', filter: 'returned_to_me' },
  open_tasks: { box: 'inbox', filter: 'open_tasks' },
  overdue: { box: 'inbox', filter: 'overdue' },
};

export function TodayCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, acting } = useUser();
  const counts = useCounts();
  // Large text gets two figures to a row, so that no word breaks.
  const cell = useHasLargeText() ? 'w-1/2' : 'flex-1';
  const leading = role === 'head' || acting;
  const outgoing = leading ? 'awaiting_approval' : role === 'clerk' && 'returned_to_me';
  const figures = ['today', outgoing, 'open_tasks', 'overdue'].filter(Boolean);
  const look = figures.some((figure) => counts?.[figure] > 999) ? 'title' : 'display';

  return (
    <View className="rounded-3xl bg-green px-2.5 pb-1.5 pt-3.5">
      <Words role="heading" look="heading" tone="ink" className="px-1.5">
        {dotted(t('today.title'), acting && t('acting.now'))}
      </Words>
      <View className="flex-row flex-wrap">
        {figures.map((figure) => (
          <Pressable
            key={figure}
            role="button"
            onPress={() => navigation.navigate('TodayList', { figure })}
            className={`px-1.5 pb-2 active:opacity-60 ${cell}`}
          >
            <Words look={look} tone="ink">
              {counts?.[figure] ?? '–'}
            </Words>
            <Words look="caption" tone="ink">
              {t(`today.${figure}`)}
            </Words>
          </Pressable>
        ))}
      </View>
      {leading && (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('GivenTasks')}
          className="mb-1 min-h-11 flex-row items-center gap-2 rounded-2xl bg-ink px-3.5 py-1 active:opacity-70"
        >
          <Icon name="arrow-redo" tone="green" size={17} />
          <Words look="label" tone="on-ink" className="flex-1">
            {dotted(
              t('given.title'),
              counts?.given_overdue && t('given.overdueCount', { n: counts.given_overdue }),
            )}
          </Words>
          <Icon name="chevron-forward" tone="on-ink-soft" size={17} />
        </Pressable>
      )}
    </View>
  );
}
