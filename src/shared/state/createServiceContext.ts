import { createContext, useContext, type Context } from 'react';

/** Returns a React context and a hook that reads it and throws if it has no provider. */
export function createServiceContext<Service>(
  contextName: string,
): [Context<Service | null>, () => Service] {
  const ServiceContext = createContext<Service | null>(null);

  function useService(): Service {
    const service = useContext(ServiceContext);
    if (service === null) throw new Error(`${contextName} has no provider in this tree.`);
    return service;
  }

  return [ServiceContext, useService];
}
