import { Button } from '../../components/Button.js';
import { FigureLines } from '../../components/Figures.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { Dialog } from '../../dialogs/Dialog.js';
import { unfinishedAtSite } from '../../queries/sites.js';
import { useRead } from '../../queries/useRead.js';
import { formatQuantity } from '../../utils/quantity.js';

function Unfinished({ workers, suppliers, stock }) {
  const money = useMoney();
  const lines = [
    ['Due to workers', workers.toPay],
    ['Advances with workers', workers.advances],
    ['Due to suppliers', suppliers.toPay],
    ['Advances with suppliers', suppliers.advances],
  ]
    .filter(([, paise]) => paise > 0)
    .map(([label, paise]) => [label, money(paise)])
    .concat(
      stock.map(({ material, onHand }) => [
        `${material.name} on hand`,
        formatQuantity(onHand, material),
      ]),
    );
  return lines.length ? (
    <FigureLines lines={lines} />
  ) : (
    <Text variant="caption">Nothing is owed or on hand there.</Text>
  );
}

/** Closes with "delete" or "complete". */
export function DeleteSiteDialog({ site, close }) {
  const unfinished = useRead(unfinishedAtSite, { id: site.id });
  return (
    <Dialog
      title={`Delete ${site.name}?`}
      onCancel={close}
      actions={
        <Button
          mode="contained"
          danger
          label="Delete"
          disabled={!unfinished}
          onPress={() => close('delete')}
        />
      }
    >
      <Text>
        All of its records go. Workers and suppliers stay. A safety backup is taken first and kept
        for 30 days.
      </Text>
      {unfinished && <Unfinished {...unfinished} />}
      {site.status !== 'completed' && (
        <Button mode="outlined" label="Mark completed" onPress={() => close('complete')} />
      )}
    </Dialog>
  );
}
