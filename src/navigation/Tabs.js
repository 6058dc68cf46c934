import { countOf } from '@amberline/rules/words';
import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useSingleTap from '../components/controls/useSingleTap';
import Icon from '../components/display/Icon';
import Toasts from '../components/feedback/Toasts';
import SubmitsInDoubt from '../components/orders/SubmitsInDoubt';
import SyncBanner from '../components/sync/SyncBanner';
import useBackgroundSync from '../hooks/data/useBackgroundSync';
import usePushMessages from '../hooks/data/usePushMessages';
import useRecallsToCheck from '../hooks/data/useRecallsToCheck';
import ScansProvider from '../scanning/components/ScansProvider';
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

const TabButton = ({ onPress, ...props }) => (
  <PlatformPressable {...props} onPress={useSingleTap(onPress)} />
);

const renderTabButton = props => <TabButton {...props} />;

const badgeFor = count => (count > 99 ? '99+' : count);

const optionsFor = (name, recalls) => ({
  title: name,
  tabBarAccessibilityLabel:
    recalls > 0
      ? `${name} tab, ${countOf(recalls, 'recall')} to check`
      : `${name} tab`,
  tabBarBadge: recalls > 0 ? badgeFor(recalls) : undefined,
  tabBarIcon: ({ color, focused }) => (
    <Icon
      name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
      color={color}
    />
  ),
});

const Tabs = ({ navigation }) => {
  const recalls = useRecallsToCheck().length;
  const insets = useSafeAreaInsets();
  useBackgroundSync();
  usePushMessages((...destination) => openInTab(navigation, ...destination));

  return (
    <ScansProvider>
      <SubmitsInDoubt />
      <Tab.Navigator
        tabBar={renderTabBar}
        screenOptions={{
          headerShown: false,
          tabBarButton: renderTabButton,
          tabBarInactiveTintColor: colors.secondary,
          tabBarBadgeStyle: {
            // Beside the icon, however many digits it has.
            end: -18,
            fontSize: 11,
            backgroundColor: colors.danger,
            color: colors.white,
          },
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: type.caption,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          sceneStyle: { paddingLeft: insets.left, paddingRight: insets.right },
        }}
      >
        {Object.keys(TAB_ICONS).map(name => (
          <Tab.Screen
            key={name}
            name={`${name}Tab`}
            options={optionsFor(name, name === 'More' ? recalls : 0)}
          >
            {() => <TabStack first={name} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
      <Toasts />
    </ScansProvider>
  );
};

export default Tabs;
