import { FigureLine, useBalance } from '../../components/Figures.js';
import { EntryRow } from '../../components/List.js';
import { Notice } from '../../components/Notice.js';
import { wageKindOf } from '../../constants/wages.js';
import { useMoney } from '../../contexts/services.js';
import { entryLink } from '../../hooks/useLink.js';
import { settlementChange, wageEntryDetail, wageEntryName } from '../../reports/wageWording.js';
import { formatDay } from '../../utils/dates.js';

export function WageEntryRow({ entry }) {
  const money = useMoney();
  const balance = useBalance();
  const change = settlementChange(entry, money);
  const when =
    entry.kind === 'opening' ? 'Before the first entry' : `After this, on ${formatDay(entry.date)}`;
  return (
    <EntryRow
      title={wageEntryName(entry)}
      value={entry.kind === 'instalment' ? '' : money(entry.amount)}
      caption={wageEntryDetail(entry, money)}
      {...entryLink({ kind: wageKindOf(entry), id: entry.id })}
    >
      <FigureLine label={when} {...balance(entry.balance)} />
      {change && <Notice message={change} />}
    </EntryRow>
  );
}
