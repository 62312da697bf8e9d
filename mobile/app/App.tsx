import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { showToast, Toasts } from '@/component/common/Toasts';
import { ServicesProvider, type Services } from '@/context/ServicesContext';
import { translators } from '@/i18n';
import { WordingProvider } from '@/i18n/useWording';
import { startSession } from '@/services/session';
import { createStore } from '@/services/store';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLanguage } from '@/store/preferencesSlice';
import { refusalShown, selectRefusal, selectRestored } from '@/store/sessionSlice';
import '@/theme/global.css';
import { TypefaceContext, useLoadedTypeface } from '@/theme/typeface';
import { Navigation } from './Navigation';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createStore(services));
  useEffect(() => startSession(store, services), [store, services]);

  return (
    <ServicesProvider value={services}>
      <Provider store={store}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider>
            <StatusBar style="dark" />
            <Shell />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesProvider>
  );
}

/** Waits for the saved data and the fonts, both on the phone, and never for the network. */
function Shell(): ReactElement | null {
  const restored = useAppSelector(selectRestored);
  const language = useAppSelector(selectLanguage);
  const typeface = useLoadedTypeface(restored ? language : null);
  if (!typeface) return null;

  return (
    <I18nextProvider i18n={translators[language]}>
      <TypefaceContext value={typeface}>
        <WordingProvider>
          <Navigation onReady={SplashScreen.hide} />
        </WordingProvider>
        <Toasts />
        <RefusalToast />
      </TypefaceContext>
    </I18nextProvider>
  );
}

/** A queued write can be refused long after its screen has closed. */
function RefusalToast(): null {
  const dispatch = useAppDispatch();
  const refusal = useAppSelector(selectRefusal);
  useEffect(() => {
    if (!refusal) return;
    showToast(refusal.message);
    dispatch(refusalShown());
  }, [refusal, dispatch]);
  return null;
}
