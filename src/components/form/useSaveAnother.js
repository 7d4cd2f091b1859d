import { useState } from 'react';
import { Button } from '../Button.js';

/**
 * For a form that adds several records in a row. `startAnother` clears what they do not share.
 * Returns the values `added` so far, and the `saving` props of its FormScreen.
 */
export function useSaveAnother(form, save, startAnother) {
  const [added, setAdded] = useState([]);
  const isDone = added.length > 0 && !form.isChanged;

  async function saveAndContinue() {
    if (!(await form.submit(save)).saved) return;
    setAdded([...added, form.values]);
    startAnother();
  }
  const saving = {
    save: isDone ? () => {} : save,
    saveLabel: isDone ? 'Done' : 'Save',
    secondary: !form.values.id && (
      <Button grow mode="outlined" label="Save and add another" onPress={saveAndContinue} />
    ),
  };
  return { added, saving };
}
