import { createContext, useContext } from 'react';

/** A provider and a hook for a service that `boot/` makes once. */
export function createServiceContext<Service>(name: string) {
  const context = createContext<Service | undefined>(undefined);
  function useService(): Service {
    const service = useContext(context);
    if (service === undefined) throw new Error(`${name} is not provided`);
    return service;
  }
  return [context.Provider, useService] as const;
}
