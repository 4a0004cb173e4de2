import { type Context, createContext, useContext } from 'react';

/** Returns a context and the hook that reads it. The hook throws outside of a provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} is read outside of its provider`);
    return value;
  }
  return [context, useRequiredContext];
}
