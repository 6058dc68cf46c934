// One stack per tab, and every screen can open in each. On a tablet, the stack's topmost list
// is drawn in a pane beside it. The stack is the same either way, so turning the device loses nothing.
import { createStackNavigator } from '@react-navigation/stack';
import useIsWide from '../hooks/device/useIsWide';
import { layout } from '../styles/layout';
import { SCREENS } from './screens';
import SideList from './SideList';
import StackCard from './StackCard';

const Stack = createStackNavigator();

const withSideList = props => <SideList {...props} />;

const TabStack = ({ first }) => {
  const animation = useIsWide() ? 'none' : 'default';
  return (
    <Stack.Navigator
      initialRouteName={first}
      layout={withSideList}
      screenOptions={{
        headerShown: false,
        // It would take the focus from the keyboard scanner on every change of screen.
        keyboardHandlingEnabled: false,
        animation,
        cardStyle: layout.fill,
      }}
    >
      {Object.keys(SCREENS).map(name => (
        <Stack.Screen key={name} name={name} component={StackCard} />
      ))}
    </Stack.Navigator>
  );
};

export default TabStack;
