import { NavigationContainer, StackActions, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useCovered } from '../components/OverlayHost';
import { usePalette } from '../context/PaletteContext';
import { useSecondDraftNote } from '../features/Unsent/useSecondDraftNote';
import { AdminLogScreen } from '../screens/Admin/AdminLogScreen';
import { CategoriesScreen } from '../screens/Admin/CategoriesScreen';
import { ImportScreen } from '../screens/Admin/ImportScreen';
import { OrganizationScreen } from '../screens/Admin/OrganizationScreen';
import { UnitsScreen } from '../screens/Admin/UnitsScreen';
import { UserScreen } from '../screens/Admin/UserScreen';
import { UsersScreen } from '../screens/Admin/UsersScreen';
import { ActivationScreen } from '../screens/Auth/ActivationScreen';
import { EntranceScreen } from '../screens/Auth/EntranceScreen';
import { UnassignedScreen } from '../screens/Auth/UnassignedScreen';
import { GivenTasksScreen } from '../screens/Inbox/GivenTasksScreen';
import { TodayListScreen } from '../screens/Inbox/TodayListScreen';
import { LetterScreen } from '../screens/Letter/LetterScreen';
import { ViewerScreen } from '../screens/Letter/ViewerScreen';
import { ActingHeadScreen } from '../screens/Profile/ActingHeadScreen';
import { DevicesScreen } from '../screens/Profile/DevicesScreen';
import { StorageScreen } from '../screens/Profile/StorageScreen';
import { UnitLogScreen } from '../screens/Profile/UnitLogScreen';
import { ComposeScreen } from '../screens/Writing/ComposeScreen';
import { RegisterScreen } from '../screens/Writing/RegisterScreen';
import { ScanScreen } from '../screens/Writing/ScanScreen';
import { Tabs } from './Tabs';
import { useLinkedLetter } from './useLinkedLetter';

const { Navigator, Screen } = createNativeStackNavigator();

/** The screens that each kind of person can reach. The first is where they start. */
const SCREENS = {
  visitor: { Entrance: EntranceScreen, Activation: ActivationScreen },
  unassigned: { Unassigned: UnassignedScreen },
  admin: {
    Tabs,
    Units: UnitsScreen,
    Users: UsersScreen,
    User: UserScreen,
    Categories: CategoriesScreen,
    Organization: OrganizationScreen,
    AdminLog: AdminLogScreen,
    Import: ImportScreen,
    Devices: DevicesScreen,
  },
  member: {
    Tabs,
    Letter: LetterScreen,
    Viewer: ViewerScreen,
    Compose: ComposeScreen,
    Register: RegisterScreen,
    Scan: ScanScreen,
    TodayList: TodayListScreen,
    GivenTasks: GivenTasksScreen,
    Import: ImportScreen,
    Devices: DevicesScreen,
    Storage: StorageScreen,
    UnitLog: UnitLogScreen,
    ActingHead: ActingHeadScreen,
  },
};

function kindOf({ started, user }) {
  if (!user) return started ? 'visitor' : null;
  if (user.role === 'admin') return 'admin';
  return user.unit_id ? 'member' : 'unassigned';
}

/** Waits for an open sheet, which would otherwise stand over this letter and act on another. */
function LinkOpener({ id, onOpened }) {
  const navigation = useNavigation();
  const covered = useCovered();
  useEffect(() => {
    if (covered) return;
    navigation.dispatch(StackActions.push('Letter', { id }));
    onOpened(null);
  }, [covered, id, navigation, onOpened]);
  return null;
}

// From iOS 26 a drag to the right anywhere would go back, also on an enlarged picture.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function Stack({ kind, linkedId, onLinkOpened }) {
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      theme={usePalette().navigation}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS[kind]).map(([name, screen]) => (
          <Screen key={name} name={name} component={screen} />
        ))}
      </Navigator>
      {ready && linkedId && kind === 'member' && (
        <LinkOpener id={linkedId} onOpened={onLinkOpened} />
      )}
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const kind = useSelector((state) => kindOf(state.session));
  const standing = useSelector(({ session: { user } }) =>
    [user?.id, user?.role, user?.unit_id].join(),
  );
  const [linkedId, setLinkedId] = useLinkedLetter();
  useSecondDraftNote();
  // No screen outlives a change of user, role or unit.
  return (
    kind && <Stack key={standing} kind={kind} linkedId={linkedId} onLinkOpened={setLinkedId} />
  );
}
