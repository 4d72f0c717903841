import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { DialogsHidden } from '@/core/ui/dialog';
import { createServiceContext } from '@/core/wiring/service-context';
import type { Session } from '../domain/session';

const [SessionProvider, useSession] = createServiceContext<Session>('Account');
export { useSession };

/** Provides the session, and opens Sign-in whenever it asks for that. */
export function AccountProvider({
  value,
  children,
}: {
  value: Session;
  children: ReactNode;
}) {
  const asking = useStore(value.store, ({ prompt }) => Boolean(prompt));
  useEffect(() => {
    if (asking) router.navigate('/sign-in');
  }, [asking]);
  return (
    <SessionProvider value={value}>
      <DialogsHidden value={asking}>{children}</DialogsHidden>
    </SessionProvider>
  );
}
