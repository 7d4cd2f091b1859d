// The fields that the stock forms share.
import { View } from 'react-native';
import { FigureLine } from '../../components/Figures.js';
import { DateField } from '../../components/form/DateField.js';
import { NumberField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { Fill, Row, useLayout } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { materialList, stockAvailable } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { isTextLarge } from '../../theme/makeStyles.js';
import { formatQuantity, unitWord } from '../../utils/quantity.js';
import { MaterialField, useMaterial } from './MaterialField.js';

const HALF_ROW_LETTERS = 11;
const HALF_ROW_FIGURE = 15;

export function MaterialAndDate({ form, materialPath = 'materialId' }) {
  // A tick given for one day's count says nothing about another's.
  const moving = (name) => ({
    ...form.field(name),
    onChange: (value) =>
      form.set({ [name]: value, beforeCount: undefined, toBeforeCount: undefined }),
  });
  const layout = useLayout();
  const letters = useMaterial(form.field(materialPath).value)?.name.length ?? 0;
  const half = letters <= HALF_ROW_LETTERS && !isTextLarge();
  return (
    <View style={half ? [layout.row, layout.top] : layout.stack}>
      <MaterialField half={half} {...moving(materialPath)} />
      <DateField half={half} {...moving('date')} />
    </View>
  );
}

/** Offered only on a day that has a count, or opening stock. */
export function CountTick({
  form,
  name = 'beforeCount',
  label = 'Before that day’s count',
  availability,
}) {
  return (
    Boolean(availability?.hasCount) && (
      <CheckField
        label={label}
        hint="Tick if it happened before the stock was counted"
        {...form.field(name, availability.beforeCount)}
      />
    )
  );
}

/** A quantity, with the stock that it is measured against beside it. */
export function QuantityField({ form, label = 'Quantity', beside, level }) {
  const material = useMaterial(form.values.materialId);
  const figure = material && level !== undefined && formatQuantity(level, material);
  const fitsBeside = figure && figure.length <= HALF_ROW_FIGURE && !isTextLarge();
  return (
    <>
      <Row top>
        <NumberField
          half
          label={label}
          unit={material && unitWord(material)}
          autoFocus={!form.values.id}
          {...form.field('quantity')}
        />
        {fitsBeside && (
          <Fill>
            <Text variant="caption" align="center">
              {beside}
            </Text>
            <Text variant="title" align="center">
              {figure}
            </Text>
          </Fill>
        )}
      </Row>
      {figure && !fitsBeside && <FigureLine label={beside} value={figure} />}
    </>
  );
}

export const availableRead = ({ id, siteId, materialId, date, beforeCount }) => [
  stockAvailable,
  Boolean(siteId && materialId) && { id, siteId, materialId, date, beforeCount },
];

export const outgoingReads = (draft) => [[materialList], availableRead(draft)];

/** What, when and how much, for stock that goes out. */
export function OutgoingFields({ form }) {
  const availability = useRead(...availableRead(form.values), { keep: true });
  return (
    <>
      <MaterialAndDate form={form} />
      <QuantityField form={form} beside="On hand" level={availability?.available} />
      {availability?.couldGoBefore && <CountTick form={form} availability={availability} />}
    </>
  );
}
