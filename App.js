import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Toasts from './src/components/feedback/Toasts';
import { ServicesContext } from './src/hooks/device/useServices';
import RootNavigator from './src/navigation/RootNavigator';
import { createStore } from './src/redux/store';
import { startApp, stopApp } from './src/redux/thunks/session';

const App = ({ services }) => {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.dispatch(startApp());
    return () => store.dispatch(stopApp());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={services.windowMetrics}>
            <StatusBar barStyle="dark-content" />
            <RootNavigator />
            <Toasts />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
};

export default App;
