import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Dashes } from '../../components/Card';
import { Wrap } from '../../components/Chip';
import { Folded } from '../../components/Folded';
import { isMine } from '../Letters/wording';
import { TaskSummary } from './TaskSummary';

export function DispositionsCard({ letter, run }) {
  const { t } = useTranslation();
  if (!letter.dispositions.length) return null;
  const mine = letter.dispositions.filter(isMine);
  // The page's main button already finishes a user's only task.
  const offered = (task) => task.actions.filter((action) => action !== 'done' || mine.length > 1);

  return (
    <Card title={t('dispose.card')}>
      <Folded shown={6}>
        {[...mine, ...letter.dispositions.filter((task) => !isMine(task))].map((task) => (
          <View key={task.id} role="group" aria-label={task.to_name} className="gap-2">
            <Dashes />
            <TaskSummary task={task} />
            {offered(task).length > 0 && (
              <Wrap>
                {offered(task).map((action) => (
                  <Button
                    key={action}
                    label={t(`actions.${action}`)}
                    look="quiet"
                    needsServer
                    onPress={() => run[action](task)}
                  />
                ))}
              </Wrap>
            )}
          </View>
        ))}
      </Folded>
    </Card>
  );
}
