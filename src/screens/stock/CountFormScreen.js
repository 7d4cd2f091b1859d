import { FigureLine, FigureLines } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { Card } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { countDraft, expectedAtCount } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { worthWords } from '../../reports/wording.js';
import * as field from '../../services/fields.js';
import { formatQuantity } from '../../utils/quantity.js';
import { MaterialAndDate, QuantityField } from './EntryFields.js';
import { useMaterial } from './MaterialField.js';

function Comparison({ material, counted, book, rate }) {
  const money = useMoney();
  const gap = Math.abs(book - counted);
  const [label, tone] = counted < book ? ['Short', 'error'] : ['Surplus', 'success'];
  return (
    <Card>
      <FigureLines
        lines={[
          ['Book', formatQuantity(book, material)],
          ['Counted', formatQuantity(counted, material)],
        ]}
      />
      {gap === 0 ? (
        <Text variant="heading" tone="success">
          The count matches the book
        </Text>
      ) : (
        <>
          <FigureLine strong label={label} tone={tone} value={formatQuantity(gap, material)} />
          <FigureLine strong label="Worth" tone={tone} value={worthWords(rate, gap, money)} />
        </>
      )}
    </Card>
  );
}

function CountForm({ draft }) {
  const { counts, stock } = useBooks();
  const form = useForm(draft);
  const { id, siteId, materialId, date } = form.values;
  const material = useMaterial(materialId);
  const standing = useRead(expectedAtCount, { id, siteId, materialId, date });
  const counted = field.peekOne(form.values.quantity, field.quantity);
  const comparable = standing && !standing.isOpening;
  return (
    <FormScreen
      title={id ? 'Edit count' : 'Count stock'}
      form={form}
      save={counts.save}
      removal={{ what: 'count', remove: stock.remove }}
    >
      <Card>
        <MaterialAndDate form={form} />
        <QuantityField
          form={form}
          label="Counted"
          beside="The book says"
          level={comparable ? standing.book : undefined}
        />
        {standing?.isOpening && (
          <Text variant="caption">
            Nothing comes before this count, so it is the opening stock.
          </Text>
        )}
      </Card>
      {comparable && material && counted !== null && (
        <Comparison material={material} counted={counted} {...standing} />
      )}
      <Card>
        <NoteField form={form} />
      </Card>
    </FormScreen>
  );
}

export const CountFormScreen = withDraft(countDraft, CountForm);
