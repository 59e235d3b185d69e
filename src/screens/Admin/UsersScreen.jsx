import { useTranslation } from 'react-i18next';
import { RecordCard } from '../../features/Admin/RecordCard';
import { RecordsPage } from '../../features/Admin/RecordsPage';
import { useAdminUsersInfiniteQuery } from '../../services/Admin/adminApi';
import { dotted } from '../../utils/words';

export function UsersScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <RecordsPage
      kind="users"
      icon="people-outline"
      useList={useAdminUsersInfiniteQuery}
      onAdd={() => navigation.navigate('User', {})}
      renderItem={({ item: user }) => (
        <RecordCard
          record={user}
          title={user.full_name}
          detail={dotted(user.username, t(`role.${user.role}`), user.unit_name)}
          onPress={() => navigation.navigate('User', { user })}
        />
      )}
    />
  );
}
