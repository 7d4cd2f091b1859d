import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { Tap } from '../components/Tap.js';
import { Text } from '../components/Text.js';
import { useOverlays } from '../contexts/overlays.js';
import { dropWaitingMove } from '../queries/moveWhenRead.js';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen.js';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen.js';
import { MaterialsScreen } from '../screens/materials/MaterialsScreen.js';
import { MoreScreen } from '../screens/more/MoreScreen.js';
import { SuppliersScreen } from '../screens/suppliers/SuppliersScreen.js';
import { size } from '../theme/tokens.js';
import { tabLayout } from './tabLayout.js';

const Tab = createBottomTabNavigator();

const TABS = {
  Dashboard: { screen: () => DashboardScreen, icons: ['view-dashboard-outline', 'view-dashboard'] },
  Attendance: { screen: () => AttendanceScreen, icons: ['account-check-outline', 'account-check'] },
  Materials: { screen: () => MaterialsScreen, icons: ['truck-outline', 'truck'] },
  Suppliers: { screen: () => SuppliersScreen, icons: ['notebook-outline', 'notebook'] },
  More: {
    screen: () => MoreScreen,
    icons: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
  },
};

const styles = StyleSheet.create({ tab: { flex: 1, alignItems: 'center' } });

const toneOf = (focused) => (focused ? 'primary' : 'muted');

const OPTIONS = {
  headerShown: false,
  tabBarHideOnKeyboard: true,
  tabBarLabelPosition: 'below-icon',
  tabBarLabel: ({ focused, children }) => (
    <Text variant="tag" tone={toneOf(focused)} maxFontSizeMultiplier={1.1}>
      {children}
    </Text>
  ),
  // The bar's own button has margins that leave no room for "Attendance" on a narrow phone.
  tabBarButton: ({ 'aria-selected': selected, onPress, children }) => (
    <Tap role="tab" aria-selected={selected} onPress={onPress} style={styles.tab}>
      {children}
    </Tap>
  ),
};

const screens = Object.entries(TABS).map(([name, { screen, icons }]) => {
  const [outlined, filled] = icons;
  const tabBarIcon = ({ focused }) => (
    <Icon name={focused ? filled : outlined} tone={toneOf(focused)} />
  );
  return <Tab.Screen key={name} name={name} getComponent={screen} options={{ tabBarIcon }} />;
});

export function Tabs() {
  const { touched } = useOverlays();
  const { bottom } = useSafeAreaInsets();
  function tabPress() {
    dropWaitingMove();
    // The bar stays under the finger, so a second tap on it needs no shield.
    touched(null);
  }
  return (
    <Tab.Navigator
      screenOptions={{ ...OPTIONS, tabBarStyle: { height: size.row + bottom } }}
      screenLayout={tabLayout}
      screenListeners={{ tabPress }}
    >
      {screens}
    </Tab.Navigator>
  );
}
