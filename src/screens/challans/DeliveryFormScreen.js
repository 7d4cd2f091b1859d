import { Button } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { NoteField } from '../../components/form/PaymentDetails.js';
import { ModeField, PickerField } from '../../components/form/PickerField.js';
import { MoneyField, NumberField, TextField } from '../../components/form/TextField.js';
import { Card, Row } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { UNITS } from '../../constants/units.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { deliveryDraft } from '../../queries/challans.js';
import { receivedLessOf } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { sameUnit } from '../../services/stock/materials.js';
import { moneyText } from '../../utils/money.js';
import { formatQuantity, ONE_UNIT, unitWord } from '../../utils/quantity.js';
import { BeforeCountField, MaterialAndDate } from '../stock/EntryFields.js';
import { UnitNameField } from '../stock/MaterialField.js';
import { ChallanPhotoField } from './ChallanPhotoField.js';
import { SupplierField } from './SupplierField.js';
import { useDeliveryForm } from './useDeliveryForm.js';

const REMOVAL =
  'Its bill leaves the supplier’s khata, along with its photo and anything received less. A payment made with it stays.';

function Amounts({ form, material, terms, question, figures }) {
  const money = useMoney();
  const { workedOut = null, stockQuantity } = figures;
  const unit = terms.unit ?? 'bag';
  const isTyped = form.values.total !== undefined && workedOut !== null;
  return (
    <Card>
      <Row top>
        <NumberField half label="Quantity" {...form.field('quantity')} />
        <PickerField
          half
          label="Unit"
          table={UNITS}
          {...form.field('unit', unit)}
          onChange={(next) => form.set({ unit: next, per: undefined })}
        />
      </Row>
      {unit === 'other' && <UnitNameField {...form.field('unitName', terms.unitName)} />}
      {question && <NumberField label={question} {...form.field('per', terms.per)} />}
      {stockQuantity > 0 && !sameUnit(terms, material) && (
        <FigureLine
          label="Adds to stock"
          tone="primary"
          value={formatQuantity(stockQuantity, material)}
        />
      )}
      <Row top>
        <MoneyField
          half
          label="Rate"
          hint={`For one ${unitWord({ ...terms, unit }, ONE_UNIT)}`}
          {...form.field('rate', terms.rate)}
        />
        <MoneyField
          half
          label="Total"
          {...form.field('total', workedOut === null ? '' : moneyText(workedOut))}
        />
      </Row>
      {isTyped && (
        <Button
          mode="tonal"
          label={`Work it out again: ${money(workedOut)}`}
          onPress={() => form.set({ total: undefined })}
        />
      )}
    </Card>
  );
}

function ReceivedLess({ deliveryId, material }) {
  const link = useLink();
  const money = useMoney();
  const entries = useRead(receivedLessOf, { deliveryId });
  if (!entries || !material) return null;
  return (
    <Card>
      {entries.map(({ id, quantity, amount }) => (
        <MenuRow
          key={id}
          icon="keyboard-return"
          label={`Received ${formatQuantity(quantity, material)} less`}
          caption={`${money(amount)} off the khata`}
          {...link('ReturnForm', { id })}
        />
      ))}
      {!entries.length && (
        <MenuRow
          icon="keyboard-return"
          label="Received less"
          caption="If less came than the challan says"
          {...link('ReturnForm', { deliveryId })}
        />
      )}
    </Card>
  );
}

function DeliveryForm({ draft, params }) {
  const { deliveries, stock } = useBooks();
  const delivery = useDeliveryForm(draft, params.resumed);
  const { form, terms, material } = delivery;
  return (
    <FormScreen
      title={draft.id ? 'Edit delivery' : 'New delivery'}
      form={form}
      save={(typed) => deliveries.save({ ...typed, ...terms })}
      removal={{ what: 'delivery', message: REMOVAL, remove: stock.remove }}
    >
      <Card>
        <MaterialAndDate form={form} />
        <SupplierField {...form.field('supplierId', terms.supplierId)} />
        <BeforeCountField form={form} />
      </Card>
      <Amounts {...delivery} />
      <Card title="Challan">
        <TextField
          label="Challan number"
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.field('challanNo')}
        />
        <ChallanPhotoField form={form} />
      </Card>
      <Card title="Optional">
        <Row top>
          <MoneyField half label="Paid now" {...form.field('paidNow')} />
          <ModeField half {...form.field('mode')} />
        </Row>
        <NoteField form={form} />
      </Card>
      {draft.id && <ReceivedLess deliveryId={draft.id} material={material} />}
    </FormScreen>
  );
}

export const DeliveryFormScreen = withDraft(deliveryDraft, DeliveryForm);
