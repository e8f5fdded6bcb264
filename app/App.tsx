import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from '@/lib/model/services';
import { DialogHost } from '@/src/components/ui/DialogHost';
import { colors } from '@/src/design-system/colors';
import { FONT_ASSETS } from '@/src/design-system/typography';
import { getHomeStore, useHomeStore } from '@/src/store/home-store';
import { ServicesContext, useServices } from '@/src/store/services-context';

import { RootNavigator } from './navigation/RootNavigator';
import { StorageErrorScreen } from './screens/StorageErrorScreen';

void preventAutoHideAsync();

function AppContent(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Feather.font });
  const services = useServices();
  const isHomeOpen = useHomeStore((state) => state.runner !== null);
  const hasOpenError = useHomeStore((state) => state.openError !== null);
  const isReady = (areFontsLoaded || fontError !== null) && (isHomeOpen || hasOpenError);

  useEffect(() => {
    // Android can recreate the Activity, which mounts the tree again while the stores persist.
    const { runner, openHome } = getHomeStore(services).getState();
    if (!runner) void openHome();
  }, [services]);
  // Not right after sharing, since the receiving app may still be reading the file then.
  useEffect(() => void services.files.removeTemporaryFiles(), [services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return isHomeOpen ? <RootNavigator /> : <StorageErrorScreen />;
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <StatusBar style="light" />
          <AppContent />
          <DialogHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
