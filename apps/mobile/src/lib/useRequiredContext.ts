/** Reads a context that has no sensible default. */
import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}
