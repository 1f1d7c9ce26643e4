import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {ToastProvider} from 'components/Toast';
import {DataProvider} from 'data/DataProvider';
import {SessionProvider} from 'data/session';
import {createStore} from 'data/store';
import {RootNavigator} from 'navigation/RootNavigator';
import {usePendingLink} from 'navigation/useDeepLinks';
import {type Services, ServicesContext} from 'services';
import {PreferencesProvider} from './PreferencesProvider';

function AppContent() {
  const pendingLink = usePendingLink();
  return (
    <ErrorBoundary>
      <ToastProvider>
        <SessionProvider>
          <DataProvider>
            <RootNavigator pendingLink={pendingLink} />
          </DataProvider>
        </SessionProvider>
      </ToastProvider>
    </ErrorBoundary>
  );
}

export function App({services}: {services: Services}) {
  const [{store, persistor}] = useState(() => createStore(services.storage));
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <PreferencesProvider>
                <AppContent />
              </PreferencesProvider>
            </PersistGate>
          </StoreProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
