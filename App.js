import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionContext } from './src/hooks/data/useSession';
import { ServicesContext } from './src/hooks/device/useServices';
import RootNavigator from './src/navigation/RootNavigator';
import { createSession } from './src/redux/session';
import CrashScreen from './src/screens/CrashScreen';

const App = ({ services }) => {
  const [session] = useState(() => createSession(services));

  useEffect(() => {
    session.start();
    return session.stop;
  }, [session]);

  return (
    <ServicesContext value={services}>
      <SessionContext value={session}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={services.windowMetrics}>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={services.reportError}
            >
              <RootNavigator />
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </ServicesContext>
  );
};

export default App;
