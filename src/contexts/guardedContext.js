import { createContext, use } from 'react';

/** A context, and a hook that throws outside its provider. */
export function guardedContext(name) {
  const Context = createContext(null);
  function useGuarded() {
    'use no memo';
    const value = use(Context);
    if (!value) throw new Error(`There is no ${name} provider above this component`);
    return value;
  }
  return [Context, useGuarded];
}
