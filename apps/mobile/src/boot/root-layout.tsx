import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { startCrashReports } from '@/core/device/crash-reports';
import { Providers } from './providers';
import { startServices, type Services } from './start-services';

startCrashReports();

/** A swipe back from anywhere on the screen would take a shared map's pans. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Started once, so that a crash of the screens loses nothing in memory. */
let starting: Promise<Services> | undefined;

export function RootLayout() {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
  });
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    starting ??= startServices();
    starting.then(setServices, (error: unknown) => {
      starting = undefined;
      // Thrown while rendering, it reaches the error screen.
      setServices(() => {
        throw error;
      });
    });
  }, []);
  if (!services || !(fontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <Providers services={services}>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </Providers>
    </GestureHandlerRootView>
  );
}
