import { useRef, useState } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { saveWithConsent } from '../utils/refusal.js';
import { explain, useOnce } from './useAction.js';

export const DISCARD = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  action: 'Discard',
  cancel: 'Keep editing',
  danger: true,
};

const NO_PROBLEM = { fields: {}, message: null };

const asText = (value) => String(value || '');

/**
 * What a form holds, as typed. The service that saves it is its only validator. A field that the
 * user has not touched stays undefined, so a screen can show a suggestion in its place.
 */
export function useForm(draft, resumed = draft) {
  const [start, setStart] = useState(draft);
  const [values, setValues] = useState(resumed);
  const [problem, setProblem] = useState(NO_PROBLEM);
  const lastSaved = useRef(null);
  const once = useOnce();
  const { ask } = useOverlays();

  function set(changes) {
    setValues((current) => ({ ...current, ...changes }));
    setProblem(({ fields }) => ({
      message: null,
      fields: Object.fromEntries(Object.entries(fields).filter(([name]) => !(name in changes))),
    }));
  }

  function show(error) {
    const fields = error.fields ?? {};
    const [first] = Object.keys(fields);
    setProblem({
      fields,
      focus: { name: first },
      message: first ? 'Check what is marked in red.' : explain(error),
    });
    return { saved: false };
  }

  const submit = (save) =>
    once(async () => {
      // A second tap can land after a quick save, while the form is still sliding away.
      if (lastSaved.current === values) return { saved: false };
      const outcome = await saveWithConsent(
        (confirmed) => save({ ...values, confirmed }),
        ask,
      ).catch(show);
      if (outcome.saved) lastSaved.current = values;
      return outcome;
    });

  return {
    values,
    set,
    submit,
    message: problem.message,
    isChanged: Object.keys(values).some((name) => asText(values[name]) !== asText(start[name])),
    field: (name, suggestion) => ({
      value: values[name] ?? suggestion,
      onChange: (value) => set({ [name]: value }),
      error: problem.fields[name],
      focusRequest: problem.focus?.name === name ? problem.focus : null,
    }),
    restart(next) {
      setStart(next);
      setValues(next);
      setProblem(NO_PROBLEM);
    },
  };
}
