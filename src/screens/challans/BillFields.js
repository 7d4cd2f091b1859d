import { FigureLines } from '../../components/Figures.js';
import { MoneyField } from '../../components/form/TextField.js';
import { useMoney } from '../../contexts/services.js';
import { summaryRows } from '../../services/challans/breakdown.js';
import { workedOutBill } from '../../services/challans/pricing.js';
import { moneyOrEmpty } from '../../services/challans/typed.js';
import { WorkOutAgain } from './LineFields.js';

/** The foot of the paper: its charges, what they all add up to, and the total as billed. */
export function BillFields({ delivery: { form, figures, typeTotal } }) {
  const money = useMoney();
  const workedOut = workedOutBill(figures);
  const rows = summaryRows(figures);
  const advice =
    workedOut === null
      ? 'Leave it empty while a rate is pending'
      : 'Type over it if the paper says otherwise';
  return (
    <>
      <MoneyField label="Freight and loading" {...form.field('charges')} />
      {rows.length > 1 && <FigureLines lines={rows.map((row) => [row.label, money(row.amount)])} />}
      <MoneyField
        label="Total as billed"
        hint={figures.typedTotal === null && advice}
        placeholder={moneyOrEmpty(workedOut)}
        {...form.field('total', moneyOrEmpty(workedOut))}
        onChange={typeTotal}
      />
      <WorkOutAgain
        typed={figures.typedTotal}
        workedOut={workedOut}
        onPress={() => typeTotal(undefined)}
      />
    </>
  );
}
