import {useContext, type Context} from 'react';

export function useProvided<T>(
  context: Context<T | null>,
  provider: string,
): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`This component needs a ${provider} above it`);
  }
  return value;
}
