import { MoneyField } from '../../components/form/TextField.js';
import { Segments } from '../../components/Segments.js';
import { OptionalInstalment } from './InstalmentField.js';

const SIDES = [
  { value: false, label: 'I owe them' },
  { value: true, label: 'They hold an advance' },
];

export function OpeningFields({ form, label, hint }) {
  return (
    <>
      <MoneyField label={label} hint={hint} {...form.field('opening')} />
      <Segments label="Whose money" options={SIDES} {...form.field('isAdvance')} />
      {form.values.isAdvance && <OptionalInstalment form={form} />}
    </>
  );
}
