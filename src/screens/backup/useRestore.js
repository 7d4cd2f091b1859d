import { useOverlays } from '../../contexts/overlays.js';
import { useServices } from '../../contexts/services.js';
import { useAction } from '../../hooks/useAction.js';
import { formatMoment } from '../../utils/dates.js';
import { counted } from '../../utils/text.js';

function describe({ at, counts, photos, siteNames }) {
  const holdings = [
    counted(counts.workers, 'worker'),
    counted(counts.attendance, 'attendance mark'),
    counted(counts.wagePayments, 'wage payment'),
    counted(counts.suppliers, 'supplier'),
    counted(counts.stockEntries, 'stock entry', 'stock entries'),
    counted(counts.ledgerEntries, 'khata entry', 'khata entries'),
    counted(counts.expenses, 'expense'),
    counted(photos.length, 'photo'),
  ];
  return [
    `This backup is from ${formatMoment(at)}.`,
    `Sites: ${siteNames.join(', ') || 'none'}. It holds ${holdings.join(', ')}.`,
    'Everything now in Sahul will be replaced. A safety copy of it is kept first.',
  ].join('\n\n');
}

/** Checks, describes, confirms and restores the backup whose address `find` resolves to. */
export function useRestore() {
  const { inspectBackup, discardInspection, restore } = useServices();
  const { notify, ask, wait } = useOverlays();
  const [act] = useAction();

  async function run(find) {
    const uri = await find();
    if (!uri) return;
    const backup = await wait('Checking the backup', () => inspectBackup(uri));
    if (
      !(await ask({
        title: 'Replace your books?',
        message: describe(backup),
        action: 'Replace',
        danger: true,
      }))
    )
      return;
    await wait('Restoring', () => restore(backup));
    notify('Your books are restored');
  }
  return (find) => act(() => run(find).finally(discardInspection), 'Not restored');
}
