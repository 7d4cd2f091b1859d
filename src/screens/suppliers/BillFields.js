import { ModeField, PickerField } from '../../components/form/PickerField.js';
import { MoneyField, NumberField, TextField } from '../../components/form/TextField.js';
import { Row } from '../../components/Layout.js';

/** Piece work. A changed quantity or rate works the amount out again. */
export function MeasureFields({ form, hint }) {
  const measure = (name) => ({
    ...form.field(name),
    onChange: (typed) => form.set({ [name]: typed, amount: null }),
  });
  return (
    <>
      <Row top>
        <NumberField half label="Quantity" {...measure('quantity')} />
        <TextField
          half
          label="Unit"
          selectTextOnFocus
          autoCapitalize="none"
          {...form.field('unitName')}
        />
      </Row>
      <MoneyField label="Rate" hint={hint} {...measure('rate')} />
    </>
  );
}

export function BillDetails({ form, heads }) {
  return (
    <>
      <Row top>
        <MoneyField half label="Paid now" {...form.field('paidNow')} />
        <ModeField half {...form.field('mode')} />
      </Row>
      <PickerField label="Counts as" table={heads} {...form.field('head')} />
    </>
  );
}
