import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon } from '../components/Icon.js';
import { Tap } from '../components/Tap.js';
import { Text } from '../components/Text.js';
import { useOverlays } from '../contexts/overlays.js';
import { AttendanceScreen } from '../screens/attendance/AttendanceScreen.js';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen.js';
import { MaterialsScreen } from '../screens/materials/MaterialsScreen.js';
import { MoreScreen } from '../screens/more/MoreScreen.js';
import { SuppliersScreen } from '../screens/suppliers/SuppliersScreen.js';
import { makeStyles } from '../theme/makeStyles.js';
import { size } from '../theme/tokens.js';
import { setPressedTab, tabLayout } from './tabLayout.js';

const Tab = createBottomTabNavigator();

const TABS = {
  Dashboard: { component: DashboardScreen, icon: 'view-dashboard' },
  Attendance: { component: AttendanceScreen, icon: 'account-check' },
  Materials: { component: MaterialsScreen, icon: 'truck' },
  Suppliers: { component: SuppliersScreen, icon: 'notebook' },
  More: { component: MoreScreen, icon: 'dots-horizontal-circle' },
};

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: size.hairline,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  tab: { flexGrow: 1, minWidth: size.field, minHeight: size.row, alignItems: 'center' },
}));

function TabButton({ name, active, navigate }) {
  const { touched } = useOverlays();
  const tone = active ? 'primary' : 'muted';

  function land() {
    // The bar stays under the finger, so a second tap on it needs no shield.
    touched(null);
    setPressedTab(name);
  }
  return (
    <Tap
      role="tab"
      aria-selected={active}
      onPressIn={land}
      onPressOut={() => setPressedTab(null)}
      onPress={() => navigate(name)}
      style={useStyles().tab}
    >
      <Icon name={TABS[name].icon + (active ? '' : '-outline')} tone={tone} />
      <Text variant="tag" tone={tone} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
    </Tap>
  );
}

function TabBar({ state, navigation, insets }) {
  return (
    <View role="tablist" style={[useStyles().bar, { paddingBottom: insets.bottom }]}>
      {state.routeNames.map((name, index) => (
        <TabButton
          key={name}
          name={name}
          active={index === state.index}
          navigate={navigation.navigate}
        />
      ))}
    </View>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, lazy: false }}
      screenLayout={tabLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(TABS).map(([name, { component }]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
