import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { useIsPremium } from './account-hooks';
import { AccountProvider } from './session-context';

const DAY_MS = 86_400_000;

test('premium lapses by itself at premiumUntil, however far off', () => {
  jest.useFakeTimers();
  const premiumUntil = new Date(Date.now() + 30 * DAY_MS).toISOString();
  const store = createStore(() => ({
    account: { premium: true, premiumUntil },
  }));
  const { result } = renderHook(useIsPremium, {
    wrapper: (props) => <AccountProvider value={{ store }} {...props} />,
  });
  for (let day = 0; day < 30; day++) {
    expect(result.current).toBe(true);
    act(() => jest.advanceTimersByTime(DAY_MS));
  }
  expect(result.current).toBe(false);
});
