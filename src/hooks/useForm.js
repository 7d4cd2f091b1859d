import { useRef, useState } from 'react';
import { useOverlays } from '../contexts/overlays.js';
import { isWithin, readsDifferently, valueAt, withChanges } from '../utils/paths.js';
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

const without = (errors, paths) =>
  Object.fromEntries(
    Object.entries(errors).filter(([wrong]) => !paths.some((path) => isWithin(wrong, path))),
  );

/** One `onChange` for each path, so that typing in a field redraws no other. */
function createSetters(set) {
  const setters = new Map();
  return (path) => {
    if (!setters.has(path)) setters.set(path, (value) => set({ [path]: value }));
    return setters.get(path);
  };
}

/**
 * What a form holds, as typed. The service that saves it is its only validator. A field that the
 * user has not touched stays undefined, so a screen can show a suggestion in its place.
 * `field` and `set` take a name or a path ('lines.2.rate'), and a refusal names the same.
 */
export function useForm(draft, resumed = draft) {
  const [start, setStart] = useState(draft);
  const [values, setValues] = useState(resumed);
  const [problem, setProblem] = useState(NO_PROBLEM);
  const lastSaved = useRef(null);
  const once = useOnce();
  const { ask } = useOverlays();

  function set(changes) {
    setValues((current) => withChanges(current, changes));
    setProblem(({ fields }) => ({ message: null, fields: without(fields, Object.keys(changes)) }));
  }
  const [setterOf] = useState(() => createSetters(set));

  function show(error) {
    const fields = error.fields ?? {};
    const [first, second] = Object.keys(fields);
    setProblem({
      fields,
      entry: error.entry,
      focus: { path: first },
      // The note under a field can lie behind the keyboard, so a lone one is said beside Save too.
      message: second ? 'Check what is marked in red.' : (fields[first] ?? explain(error)),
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
    problem,
    isChanged: Object.keys(values).some((name) => readsDifferently(values[name], start[name])),
    field: (path, suggestion) => ({
      value: valueAt(values, path) ?? suggestion,
      onChange: setterOf(path),
      error: problem.fields[path],
      focusRequest: problem.focus?.path === path ? problem.focus : null,
    }),
    restart(next) {
      setStart(next);
      setValues(next);
      setProblem(NO_PROBLEM);
    },
  };
}
