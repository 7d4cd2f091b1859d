import { TextField } from '../../components/form/TextField.js';
import { Segments } from '../../components/Segments.js';

const FATES = [
  { value: false, label: 'Used' },
  { value: true, label: 'Wasted' },
];

export function FateFields({ form }) {
  return (
    <>
      <Segments label="Used or wasted" options={FATES} {...form.field('wasted', false)} />
      {form.values.wasted && (
        <TextField label="Cause" placeholder="Optional, such as rain" {...form.field('cause')} />
      )}
    </>
  );
}
