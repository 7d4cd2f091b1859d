import { Card } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { receivedLessByLine } from '../../queries/challans.js';
import { useRead } from '../../queries/useRead.js';
import { lineWords } from '../../services/challans/breakdown.js';
import { formatQuantity } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';

/** What fell short on a saved challan, and the way to enter more of that. */
export function ReceivedLess({ id }) {
  const link = useLink();
  const money = useMoney();
  const { menu } = useOverlays();
  const lines = useRead(receivedLessByLine, { id }) ?? [];
  const choices = lines.map((line) => ({
    label: lineWords(line),
    ...link('ReturnForm', { deliveryId: line.id }),
  }));
  return (
    <Card>
      {lines.flatMap((line) =>
        line.less.map((less) => (
          <MenuRow
            key={less.id}
            icon="keyboard-return"
            label={`Received ${formatQuantity(less.quantity, line.material)} less`}
            caption={dotted(
              lines.length > 1 && lineWords(line),
              less.amount && `${money(less.amount)} ${line.supplierId ? 'off the khata' : 'back'}`,
            )}
            {...link('ReturnForm', { id: less.id })}
          />
        )),
      )}
      <MenuRow
        icon="plus"
        label="Received less"
        caption="If less came than the challan says"
        disabled={!lines.length}
        onPress={lines.length === 1 ? choices[0].onPress : () => menu('Which item?', choices)}
      />
    </Card>
  );
}
