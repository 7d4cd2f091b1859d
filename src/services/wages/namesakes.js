import { CATEGORIES } from '../../constants/kinds.js';

/** The columns of the row `worker` that `tellApart` needs. */
export const WORKER = 'worker.id AS workerId, worker.name, nameKey, category, trade, phone';

const TELLS = [
  ({ trade, category }) => trade ?? CATEGORIES[category].label,
  ({ phone }) => phone ?? 'no phone',
  (_, index) => `no. ${index + 1}`,
];

/** Gives each worker a `label`: their name, and for namesakes the first thing that differs. */
export function tellApart(workers) {
  const byName = new Map();
  for (const worker of workers)
    byName.set(worker.nameKey, [...(byName.get(worker.nameKey) ?? []), worker]);
  return workers.map((worker) => {
    const alike = byName.get(worker.nameKey);
    if (alike.length === 1) return { ...worker, label: worker.name };
    const tell = TELLS.find((of) => new Set(alike.map(of)).size === alike.length);
    return { ...worker, label: `${worker.name} (${tell(worker, alike.indexOf(worker))})` };
  });
}
