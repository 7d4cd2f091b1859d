import { DocumentButtons } from '../../components/DocumentButtons.js';
import { EmptyState } from '../../components/EmptyState.js';
import { FigureCard } from '../../components/Figures.js';
import { EntryRow, GroupHeading, List } from '../../components/List.js';
import { rangeOf, RangeFilter, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { SPEND_HEADS } from '../../constants/entries.js';
import { useBooks, useMoney } from '../../contexts/services.js';
import { useSite } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { spendBreakdown } from '../../queries/money.js';
import { useRead } from '../../queries/useRead.js';
import { moneyWentPaper } from '../../reports/clientPapers.js';
import { dotted } from '../../utils/text.js';

function ItemRow({ item, heading, range }) {
  const link = useLink();
  const money = useMoney();
  const { type, key, head, label, spellings } = item;
  const opening =
    { earlier: link('EarlierForm'), gangAdvance: link('Khata', { supplierId: key }) }[type] ??
    link('SpendEntries', { head, label, spellings, range });
  return (
    <>
      {heading && <GroupHeading>{heading}</GroupHeading>}
      <EntryRow title={label} value={money(item.cost)} {...opening} />
    </>
  );
}

/** What makes up the spend: all of it, or one `head`. */
export function SpendScreen({ route: { params = {} } }) {
  const { clientPapers } = useBooks();
  const site = useSite();
  const money = useMoney();
  const filter = useRange(params.range);
  const scope = { siteId: site.id, ...filter.range };
  const spend = useRead(spendBreakdown, scope);
  const only = spend?.heads.find(({ head }) => head === params.head);
  const figure = params.head ? `${SPEND_HEADS[params.head].label} cost` : 'Total spend';

  function headingOver(item) {
    const { head, total, items } = spend?.heads.find((one) => one.head === item.head) ?? {};
    return !only && item === items[0] && dotted(SPEND_HEADS[head].label, money(total));
  }
  const makePaper = async () => moneyWentPaper(await clientPapers.moneyWent(scope), money);
  return (
    <Screen
      title={params.head ? figure : 'Where the money went'}
      subtitle={site.name}
      footer={!params.head && <DocumentButtons make={makePaper} />}
    >
      <List
        rows={only?.items ?? spend?.heads.flatMap(({ items }) => items)}
        header={
          <>
            <RangeFilter {...filter} />
            {spend && (
              <FigureCard
                tinted
                tone="onTint"
                label={figure}
                value={money((only ?? spend).total)}
              />
            )}
          </>
        }
        empty={
          <EmptyState icon="calendar-blank-outline" message="Nothing was spent on these dates." />
        }
        renderRow={(item) => (
          <ItemRow item={item} heading={headingOver(item)} range={filter.range} />
        )}
      />
    </Screen>
  );
}

SpendScreen.opensWith = ({ siteId, range }, today) => [
  [spendBreakdown, { siteId, ...rangeOf(today, range) }],
];
