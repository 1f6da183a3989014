import '@expo/metro-runtime';
import './shared/styles/global.css';
import Ionicons from '@expo/vector-icons/Ionicons';
import { noop } from 'es-toolkit/function';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from './providers/AppProviders';
import { createRuntime, type Runtime } from './providers/runtime';
import type { AppServices } from './shared/services';

const routes = require.context('./app');

/** Registers the root component with the services that an entry point hands in. */
export function startApp(services: AppServices): Runtime {
  const runtime = createRuntime(services);

  function App(): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  // Otherwise each icon of the first screen renders empty, requests the font and renders again.
  Ionicons.loadFont().catch(noop);
  registerRootComponent(App);
  return runtime;
}
