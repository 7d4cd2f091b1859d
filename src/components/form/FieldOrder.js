import { createContext, use, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

const FieldsContext = createContext(null);

const FOLLOWING = 4;
const precedes = (a, b) => Boolean(a.current.compareDocumentPosition(b.current) & FOLLOWING);

function inserted(inputs, input) {
  const place = inputs.findLastIndex((other) => other.current && precedes(other, input)) + 1;
  return [...inputs.slice(0, place), input, ...inputs.slice(place)];
}

/** Around a screen or a dialog: lists its text fields as they lie on it, whenever each appeared. */
export function FieldOrder({ children }) {
  const [store] = useState(() => createStore(() => ({ inputs: [] })));
  return <FieldsContext value={store}>{children}</FieldsContext>;
}

/** The props that make the keyboard's Next key move on from an input. The last one's key is Done. */
export function useNextKey(input, isEditable) {
  const store = use(FieldsContext);
  const isLast = useStore(store, ({ inputs }) => inputs.at(-1) === input);
  useLayoutEffect(() => {
    if (!isEditable) return;
    store.setState(({ inputs }) => ({ inputs: inserted(inputs, input) }));
    return () =>
      store.setState(({ inputs }) => ({ inputs: inputs.filter((other) => other !== input) }));
  }, [store, input, isEditable]);

  function onSubmitEditing() {
    const { inputs } = store.getState();
    inputs[inputs.indexOf(input) + 1].current.focus();
  }
  // Without `submit` the keyboard would close between the two fields.
  return isLast
    ? { enterKeyHint: 'done' }
    : { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing };
}
