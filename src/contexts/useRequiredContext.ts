import { useContext } from 'react';
import type { Context } from 'react';

/** Returns the context's value; throws when no provider named `providerName` is above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${providerName} is missing from the component tree`);
  return value;
}
