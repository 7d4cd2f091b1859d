import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { countDraft, expectedAtCount, materialList } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { gapFinding } from '../../reports/stockWording.js';
import { dotted } from '../../utils/text.js';
import { GapUsedField, OpeningRateField } from './CountFields.js';
import { MaterialAndDate, QuantityField } from './EntryFields.js';
import { WorkField } from './WorkField.js';

function Finding({ form, expected: { material, gap, worth } }) {
  const money = useMoney();
  const { words, tone } = gapFinding(gap, form.values.gapUsed, material);
  return (
    <Card>
      <Text variant="title" tone={tone}>
        {dotted(words, worth > 0 && money(worth))}
      </Text>
      {(gap > 0 || form.values.gapUsed) && (
        <GapUsedField material={material} {...form.field('gapUsed')} />
      )}
      {form.values.gapUsed && <WorkField form={form} />}
    </Card>
  );
}

const expectedRead = ({ id, siteId, materialId, date, quantity }) => [
  expectedAtCount,
  { id, siteId, materialId, date, quantity },
];

function CountForm({ draft }) {
  const { counts, stock } = useBooks();
  const form = useForm(draft);
  const { id } = draft;
  const expected = useRead(...expectedRead(form.values), { keep: true });
  const what = draft.kind === 'opening' ? 'opening stock' : 'count';
  return (
    <FormScreen
      title={id ? `Edit ${what}` : 'Count stock'}
      form={form}
      save={counts.save}
      removal={{ what, remove: stock.remove }}
    >
      <Card>
        <MaterialAndDate form={form} />
        <QuantityField
          form={form}
          label="Counted"
          beside="The book says"
          level={expected?.isOpening ? undefined : expected?.book}
        />
      </Card>
      {expected?.isOpening && (
        <Card title="Opening stock">
          <Text variant="caption">This count starts the register, and shows no shortage.</Text>
          <OpeningRateField material={expected.material} {...form.field('rate')} />
        </Card>
      )}
      {expected && expected.gap !== null && <Finding form={form} expected={expected} />}
      <Card>
        <NoteField form={form} />
      </Card>
    </FormScreen>
  );
}

export const CountFormScreen = withDraft(countDraft, CountForm, (draft) => [
  [materialList],
  expectedRead(draft),
]);
