import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Words } from '../../components/Words';
import { useDates } from '../../utils/useDates';
import { dotted } from '../../utils/words';
import { LetterTag } from '../Letters/Tags';
import { standingOf } from '../Letters/wording';

export function TaskSummary({ task }) {
  const { t } = useTranslation();
  const dates = useDates();
  return (
    <View className="gap-1">
      <View className="flex-row items-start gap-2">
        <Words look="heading" className="flex-1">
          {task.to_name}
        </Words>
        <LetterTag of="task" value={standingOf(task, dates.today())} />
      </View>
      {task.instruction && <Words>{task.instruction}</Words>}
      <Words look="small" tone="soft">
        {dotted(t('task.from', { name: task.from_name }), dates.moment(task.created_at))}
      </Words>
      {task.due_date && (
        <Words look="label">{t('task.due', { day: dates.short(task.due_date) })}</Words>
      )}
      {task.report && (
        <View className="mt-1 rounded-2xl bg-accent-tint px-3 py-2">
          <Words look="label" tone="accent">
            {dotted(t('notes.done.label'), dates.moment(task.done_at))}
          </Words>
          <Words>{task.report}</Words>
        </View>
      )}
    </View>
  );
}
