import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/context/ServicesContext';
import type { Services } from '@/services';
import { createStore, useAppSelector } from '@/store';
import { startSession } from '@/store/sessionLifecycle';

import { AppShell } from './AppShell';
import { LaunchScreen } from './LaunchScreen';
import { RootNavigator } from './navigation/RootNavigator';

function SessionGate(): ReactNode {
  return useAppSelector(({ session }) => session.isRestoring) ? <LaunchScreen /> : <RootNavigator />;
}

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    const session = store.dispatch(startSession());
    return () => void session.then((stopSession) => stopSession());
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppShell>
          <SessionGate />
        </AppShell>
      </Provider>
    </ServicesContext>
  );
}
