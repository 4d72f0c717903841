import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FailureError } from '@/core/errors/failure';
import * as apiClient from '@/core/http/api-client';
import { notices } from '@/core/notices/notices';
import { Providers } from '../providers';
import { startServices } from '../start-services';

/**
 * Renders the real screens and services at `url`. `stored` is the device's
 * records by key. `replies` answers calls, as in `{'GET /me': (body) => …}`;
 * any other call finds the server unreachable.
 */
export async function renderApp({ url = '/', stored = {}, replies = {} } = {}) {
  jest.useFakeTimers();
  notices.setState({ current: undefined });
  await AsyncStorage.clear();
  for (const [key, data] of Object.entries(stored))
    await AsyncStorage.setItem(key, JSON.stringify({ v: 1, data }));
  jest.spyOn(apiClient, 'createApiClient').mockReturnValue({
    signWith() {},
    async call({ method, path, body }) {
      const reply = replies[`${method} ${path}`];
      if (!reply) throw new FailureError({ kind: 'unreachable' });
      return reply(body);
    },
  });

  const services = await startServices();
  const _layout = () => (
    <GestureHandlerRootView>
      <Providers services={services}>
        <Stack screenOptions={{ headerShown: false }} />
      </Providers>
    </GestureHandlerRootView>
  );
  renderRouter(
    { appDir: 'src/app', overrides: { _layout } },
    { initialUrl: url },
  );
  await act(async () => {});
  return services;
}
