import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { configureApiClient } from '@/api/client';
import { fontAssets } from '@/design-system';
import { i18n } from '@/i18n';
import { RootSwitch } from '@/navigators/RootSwitch';
import type { Services } from '@/services/types';
import { useAccountStore } from '@/stores/account';
import { setStorages } from '@/stores/persistence';
import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

/** Uses no network, so that the app also opens in airplane mode. */
async function initializeApp(services: Services): Promise<void> {
  configureApiClient(services.apiUrl);
  setStorages(services);
  onlineManager.setEventListener(services.network.addListener);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  const stores = [useSessionStore, useAccountStore, usePreferencesStore];
  await Promise.all([loadFonts(fontAssets), ...stores.map((store) => store.persist.rehydrate())]);
  await i18n.changeLanguage(usePreferencesStore.getState().uiLanguage);
}

export function App({ services }: { services: Services }): ReactNode {
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    void initializeApp(services).finally(() => setIsInitialized(true));
  }, [services]);
  useEffect(() => {
    if (isInitialized) SplashScreen.hide();
  }, [isInitialized]);

  return (
    isInitialized && (
      <AppProviders services={services}>
        <RootSwitch />
      </AppProviders>
    )
  );
}
