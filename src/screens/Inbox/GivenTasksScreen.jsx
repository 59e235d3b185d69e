import { GIVEN_STATUSES } from '@warkat/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardButton, Dashes } from '../../components/Card';
import { FilterChips } from '../../components/list/FilterChips';
import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Words } from '../../components/Words';
import { TaskSummary } from '../../features/Dispositions/TaskSummary';
import { useGivenTasksInfiniteQuery } from '../../services/Letters/lettersApi';

export function GivenTasksScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const statuses = GIVEN_STATUSES.map((value) => ({ value, label: t(`task.${value}`) }));
  return (
    <Page title={t('given.title')}>
      <PagedList
        query={useGivenTasksInfiniteQuery({ status })}
        header={
          <FilterChips
            label={t('common.filter')}
            options={statuses}
            value={status}
            onChange={setStatus}
          />
        }
        empty={
          <Notice icon="checkmark-done" title={t('given.empty')} hint={t('given.emptyHint')} />
        }
        renderItem={({ item: task }) => (
          <CardButton onPress={() => navigation.navigate('Letter', { id: task.letter_id })}>
            <TaskSummary task={task} />
            <Dashes />
            <Words look="small" tone="soft" numberOfLines={2}>
              {task.subject}
            </Words>
          </CardButton>
        )}
      />
    </Page>
  );
}
