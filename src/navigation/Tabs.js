import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import KeyboardScansProvider from '../components/scanning/KeyboardScans';
import ScanCatcher from '../components/scanning/ScanCatcher';
import SyncBanner from '../components/SyncBanner';
import useBackgroundSync from '../hooks/useBackgroundSync';
import { colors } from '../styles/colors';
import { type } from '../styles/type';
import { openInTab } from './openInTab';
import TabStack from './TabStack';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

// A tab is named after its first screen. Its icon is filled while it is the open one.
const TAB_ICONS = {
  Products: 'bottle-tonic-plus',
  Orders: 'clipboard-list',
  Receiving: 'truck',
  Labels: 'label',
  More: 'dots-horizontal-circle',
};

const renderTabBar = props => (
  <>
    <SyncBanner onPress={() => openInTab(props.navigation, 'More', 'Sync')} />
    <BottomTabBar {...props} />
  </>
);

const optionsFor = name => ({
  title: name,
  tabBarAccessibilityLabel: `${name} tab`,
  tabBarIcon: ({ color, focused }) => (
    <Icon
      name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
      color={color}
    />
  ),
});

const Tabs = () => {
  const insets = useSafeAreaInsets();
  useBackgroundSync();

  return (
    <KeyboardScansProvider>
      <ScanCatcher />
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.secondary,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: type.caption,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          sceneStyle: { paddingLeft: insets.left, paddingRight: insets.right },
        }}
      >
        {Object.keys(TAB_ICONS).map(name => (
          <Tab.Screen key={name} name={`${name}Tab`} options={optionsFor(name)}>
            {() => <TabStack first={name} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </KeyboardScansProvider>
  );
};

export default Tabs;
