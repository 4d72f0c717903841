import { createStore, type StoreApi } from 'zustand/vanilla';

export type TestCommand = 'approved' | 'declined' | 'cancelled';

/** Holds `answer` while a test purchase waits to be told how to end. */
export type TestCheckout = StoreApi<{ answer?(command: TestCommand): void }>;

export const createTestCheckout = (): TestCheckout => createStore(() => ({}));

export async function askCommand(checkout: TestCheckout) {
  const command = await new Promise<TestCommand>((answer) =>
    checkout.setState({ answer }),
  );
  checkout.setState({ answer: undefined });
  return command;
}
