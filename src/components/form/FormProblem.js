import { createContext, use, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useOpenEntry } from '../../hooks/useAction.js';
import { openEntryLabel } from '../../hooks/useLink.js';
import { Button } from '../Button.js';
import { Row } from '../Layout.js';
import { Text } from '../Text.js';

const createMarks = () => createStore(() => ({ marks: [] }));
const MarkedContext = createContext(createMarks());

/** Around a form: keeps track of the errors that stand under a field on screen. */
export function MarkedErrors({ children }) {
  const [store] = useState(createMarks);
  return <MarkedContext value={store}>{children}</MarkedContext>;
}

export function useMarkError(error) {
  const store = use(MarkedContext);
  useLayoutEffect(() => {
    if (!error) return;
    const mark = { error };
    store.setState(({ marks }) => ({ marks: [...marks, mark] }));
    return () => store.setState(({ marks }) => ({ marks: marks.filter((one) => one !== mark) }));
  }, [error, store]);
}

/** Why a form was not saved: what no field on screen says, and the way to an entry to correct first. */
export function FormProblem({ problem: { message, fields, entry } }) {
  const { marks } = useStore(use(MarkedContext));
  const open = useOpenEntry();
  if (!message) return null;
  const unmarked = Object.values(fields).find((text) => !marks.some(({ error }) => error === text));
  return (
    <Row>
      <Text variant="caption" tone="error" role="alert" fill>
        {unmarked ?? message}
      </Text>
      {entry && <Button mode="tonal" label={openEntryLabel(entry)} onPress={() => open(entry)} />}
    </Row>
  );
}
