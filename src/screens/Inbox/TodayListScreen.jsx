import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { LetterList } from '../../features/Letters/LetterList';
import { TODAY_LISTS } from '../../features/Letters/TodayCard';

export function TodayListScreen({ route }) {
  const { t } = useTranslation();
  const { figure } = route.params;
  return (
    <Page title={t(`today.${figure}`)}>
      <LetterList
        params={TODAY_LISTS[figure]}
        empty={{
          icon: 'checkmark-done',
          title: t(`today.empty.${figure}`),
          hint: t('today.emptyHint'),
        }}
      />
    </Page>
  );
}
