import { FigureLine } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { MoreDetails } from '../../components/form/MoreDetails.js';
import { PaymentDetails } from '../../components/form/PaymentDetails.js';
import { MoneyField, NumberField } from '../../components/form/TextField.js';
import { useSaveAnother } from '../../components/form/useSaveAnother.js';
import { Card, Row } from '../../components/Layout.js';
import { Segments } from '../../components/Segments.js';
import { CATEGORIES, optionsOf } from '../../constants/kinds.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { dayLabourDraft } from '../../queries/attendance.js';
import { supplierNames } from '../../queries/khata.js';
import { lastAlike, previewCost } from '../../services/attendance/dayLabour.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';
import { GangField } from './GangField.js';

function DayLabourForm({ draft }) {
  const { dayLabour } = useBooks();
  const money = useMoney();
  const form = useForm(draft);
  const { values } = form;
  const last = lastAlike(values);
  const rate = values.rate ?? last?.rate;
  const cost = previewCost({ ...values, rate });
  const isOwed = Boolean(values.supplierId);
  const { added, saving } = useSaveAnother(
    form,
    (typed) => dayLabour.save({ ...typed, rate }),
    () => form.restart({ ...values, heads: '', rate: undefined, total: '', note: '' }),
  );

  return (
    <FormScreen
      title={draft.id ? 'Edit day labour' : 'Day labour'}
      subtitle={dotted(
        formatDay(values.date, 'EEE, d MMM yyyy'),
        added.length && `${added.length} saved`,
      )}
      form={form}
      {...saving}
      removal={{ what: 'day labour', remove: dayLabour.remove }}
    >
      <Card>
        <Segments label="Category" options={optionsOf(CATEGORIES)} {...form.field('category')} />
        <Row top>
          <NumberField
            key={added.length}
            half
            label="How many"
            inputMode="numeric"
            hint={last && `Last time ${last.heads}`}
            autoFocus={!draft.id}
            {...form.field('heads')}
          />
          <MoneyField
            half
            label="Rate each"
            hint={isOwed && 'Empty for piece work'}
            {...form.field('rate', rate)}
          />
        </Row>
        <GangField {...form.field('supplierId')} />
        <FigureLine
          strong
          label={isOwed ? 'Added to their khata' : 'Paid on the spot'}
          value={isOwed && !cost ? 'Nothing' : money(cost)}
        />
        <MoreDetails open={draft.id}>
          <MoneyField label="Total" hint="If a lump sum was agreed" {...form.field('total')} />
          <PaymentDetails form={form} withMode={!isOwed} />
        </MoreDetails>
      </Card>
    </FormScreen>
  );
}

export const DayLabourFormScreen = withDraft(dayLabourDraft, DayLabourForm, () => [
  [supplierNames],
]);
