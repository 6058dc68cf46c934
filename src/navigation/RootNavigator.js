import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Provider } from 'react-redux';
import useSession from '../hooks/data/useSession';
import { WorkspaceContext } from '../hooks/data/useWorkspace';
import SignInScreen from '../screens/signedOut/SignInScreen';
import StartScreen from '../screens/signedOut/StartScreen';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import Tabs from './Tabs';

const Stack = createStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.orangeText,
    background: colors.ground,
    border: colors.line,
  },
};

const screenOptions = {
  headerShown: false,
  animation: 'none',
  cardStyle: layout.fill,
};

const RootNavigator = () => {
  const { status, workspace, store } = useSession();

  if (status === 'starting' || status === 'failed') {
    return <StartScreen />;
  }
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        {status === 'signedIn' ? (
          <Stack.Screen name="Tabs">
            {({ navigation }) => (
              <WorkspaceContext value={workspace}>
                <Provider store={store}>
                  <Tabs navigation={navigation} />
                </Provider>
              </WorkspaceContext>
            )}
          </Stack.Screen>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
