import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button.js';
import { MenuRow } from '../components/MenuRow.js';
import { Notice } from '../components/Notice.js';
import { SearchField } from '../components/SearchField.js';
import { nameKeyOf, matches, tidy } from '../utils/text.js';
import { Dialog } from './Dialog.js';

const namesakeIn = (records, name) =>
  records?.find((record) => nameKeyOf(record.name) === nameKeyOf(name));

/** Picks a named record, or adds one. `add(name)` resolves to its id. Closes with the id. */
export function ChooserDialog({ what, records, add, close }) {
  const [search, setSearch] = useState('');
  async function addNew() {
    const id = await add(tidy(search));
    if (id) close(id);
  }
  return (
    <Dialog
      title={`Choose a ${what}`}
      onCancel={close}
      actions={<Button mode="contained" icon="plus" label={`New ${what}`} onPress={addNew} />}
    >
      <SearchField label={`Search ${what}s`} value={search} onChange={setSearch} />
      <View>
        {records
          .filter(({ name }) => matches(search, name))
          .map(({ id, name, icon }) => (
            <MenuRow key={id} icon={icon} label={name} onPress={() => close(id)} />
          ))}
      </View>
    </Dialog>
  );
}

/** Offers the record that already has the name being typed into `form`. */
export function NamesakeOffer({ form, records, action, onTake }) {
  const existing = namesakeIn(records, form.values.name);
  if (!existing || existing.id === form.values.id) return null;
  return (
    <Notice
      message={`You already have ${existing.name}.`}
      action={action}
      onPress={() => onTake(existing.id)}
    />
  );
}
