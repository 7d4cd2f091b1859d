// A challan's lines. Only one has its fields open, so a long challan stays light and reads as a bill.
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { Icon } from '../../components/Icon.js';
import { Fill, Row, Stack } from '../../components/Layout.js';
import { ListRow } from '../../components/List.js';
import { Text } from '../../components/Text.js';
import { MOST_LINES } from '../../constants/challans.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { itemAmount, termsWords } from '../../services/challans/breakdown.js';
import { gstText, lineField, TOO_MANY_LINES } from '../../services/challans/typed.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { isWithin } from '../../utils/paths.js';
import { dotted } from '../../utils/text.js';
import { MaterialField, useChooseMaterial } from '../stock/MaterialField.js';
import { BillFields } from './BillFields.js';
import { LineFields } from './LineFields.js';

const useStyles = makeStyles((colors) => ({
  open: { paddingVertical: space.sm, borderBottomWidth: size.hairline, borderColor: colors.line },
}));

const isOfLine = (path, at) => isWithin(path ?? '', `lines.${at}`);

function Folded({ line, at, isPriced, error, openLine }) {
  const money = useMoney();

  const amount = itemAmount(line);

  return (
    <ListRow aria-expanded={false} onPress={() => openLine(at)}>
      <FigureLine
        strong
        label={`${at + 1}. ${line.material?.name ?? 'Item'}`}
        value={isPriced && (amount === null ? 'No rate' : money(amount))}
        tone={amount === null ? 'warning' : undefined}
      />
      <Row>
        <Text variant="caption" tone={error ? 'error' : 'muted'} fill>
          {error ??
            dotted(
              line.typedQuantity && line.unit ? termsWords(line, money) : 'No quantity',
              isPriced && line.gst && `GST ${gstText(line.gst)}%`,
            )}
        </Text>
        <Icon name="pencil-outline" tone="primary" size={size.smallIcon} />
      </Row>
    </ListRow>
  );
}

// Every line is worked out anew at each key. Those that come to the same are not drawn again.
const FoldedLine = memo(Folded, (before, now) => replaceEqualDeep(before, now) === before);

const errorOfLine = ({ fields }, at) =>
  Object.entries(fields).find(([path]) => isOfLine(path, at))?.[1];

function OpenLine({ delivery, at, isNew, openLine }) {
  const { form, shown } = delivery;
  // What the other lines suggested, the supplier and GST, stays as shown when they move or go.
  const lines = form.values.lines.map((line, index) => ({
    ...line,
    gst: shown.lines[index].gst || line.gst,
  }));
  const others = lines.filter((_, index) => index !== at);
  const rearrange = (next, opened) => {
    form.set({ lines: next, supplierId: shown.supplierId });
    openLine(opened);
  };
  const moveTo = (to) => rearrange([...others.slice(0, to), lines[at], ...others.slice(to)], to);
  const { menu } = useOverlays();
  const offer = () =>
    menu(`Item ${at + 1}`, [
      at > 0 && { icon: 'arrow-up', label: 'Move up', onPress: () => moveTo(at - 1) },
      at < others.length && {
        icon: 'arrow-down',
        label: 'Move down',
        onPress: () => moveTo(at + 1),
      },
      { icon: 'trash-can-outline', label: 'Remove item', onPress: () => rearrange(others, null) },
    ]);
  return (
    <Stack role="group" aria-label={`Item ${at + 1}`} style={useStyles().open}>
      <Row>
        <Fill>
          <MaterialField label={`Item ${at + 1}`} {...form.field(lineField(at, 'materialId'))} />
        </Fill>
        <IconButton icon="dots-vertical" label={`Move or remove item ${at + 1}`} onPress={offer} />
      </Row>
      <LineFields delivery={delivery} at={at} autoFocus={isNew} isItemised />
    </Stack>
  );
}

/** Which line is open: the one last tapped or added, or the one that a refusal points at. */
function useOpenLine({ problem: { focus }, values: { lines } }) {
  const [open, setOpen] = useState({ at: null, focus });
  if (focus && focus !== open.focus) {
    const wrong = lines.findIndex((_, at) => isOfLine(focus.path, at));
    setOpen({ at: wrong < 0 ? open.at : wrong, focus });
  }
  return [open, (at, isNew) => setOpen({ at, isNew, focus })];
}

export function Items({ delivery }) {
  const { form, shown, figures } = delivery;
  const { lines, charges, total, source } = form.values;
  const { notify } = useOverlays();
  const chooseMaterial = useChooseMaterial();
  const [open, openLine] = useOpenLine(form);
  const [isItemised, setItemised] = useState(false);
  if (!isItemised && (lines.length > 1 || charges || total)) setItemised(true);

  async function addLine() {
    if (lines.length === MOST_LINES) return notify(TOO_MANY_LINES);
    const materialId = await chooseMaterial();
    if (!materialId) return;
    form.set({ lines: [...lines, { materialId }], supplierId: shown.supplierId });
    openLine(lines.length, true);
  }

  return (
    <>
      {lines.length === 1 ? (
        <LineFields delivery={delivery} at={0} isItemised={isItemised} />
      ) : (
        <View>
          {lines.map((_, at) =>
            at === open.at ? (
              <OpenLine
                key={at}
                delivery={delivery}
                at={at}
                isNew={open.isNew}
                openLine={openLine}
              />
            ) : (
              <FoldedLine
                key={at}
                line={figures.lines[at]}
                at={at}
                isPriced={source !== 'client'}
                error={errorOfLine(form.problem, at)}
                openLine={openLine}
              />
            ),
          )}
        </View>
      )}
      <Row wrap between>
        <Button icon="plus" label="Add another item" onPress={addLine} />
        {!isItemised && source !== 'client' && (
          <Button label="GST, freight" aria-expanded={false} onPress={() => setItemised(true)} />
        )}
      </Row>
      {isItemised && source !== 'client' && <BillFields delivery={delivery} />}
    </>
  );
}
