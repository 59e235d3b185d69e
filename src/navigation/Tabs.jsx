import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useUser } from '../context/ServicesContext';
import { AdminScreen } from '../screens/Admin/AdminScreen';
import { NoLettersScreen } from '../screens/Admin/NoLettersScreen';
import { ArchiveScreen } from '../screens/Archive/ArchiveScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { OutboxScreen } from '../screens/Outbox/OutboxScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();
const LETTER_TABS = { Inbox: InboxScreen, Outbox: OutboxScreen, Archive: ArchiveScreen };

export function Tabs() {
  const isAdmin = useUser().role === 'admin';
  return (
    <Navigator
      initialRouteName={isAdmin ? 'Admin' : 'Inbox'}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(LETTER_TABS).map(([name, screen]) => (
        <Screen key={name} name={name} component={isAdmin ? NoLettersScreen : screen} />
      ))}
      {isAdmin && <Screen name="Admin" component={AdminScreen} />}
      <Screen name="Profile" component={ProfileScreen} />
    </Navigator>
  );
}
