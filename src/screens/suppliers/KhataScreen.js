import { Button, IconButton } from '../../components/Button.js';
import { FigureLines, useBalance } from '../../components/Figures.js';
import { Card, Row } from '../../components/Layout.js';
import { rangeOf, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { AGE_BUCKETS } from '../../constants/khata.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useMoney } from '../../contexts/services.js';
import { useSites } from '../../contexts/site.js';
import { useLink } from '../../hooks/useLink.js';
import { useRouteSite } from '../../hooks/useRouteSite.js';
import { khataPage, khataSummary } from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';
import { KhataList } from './KhataList.js';
import { PendingNotice, TalliedLine, TallyNotice } from './KhataNotices.js';
import { useStatementMenu } from './useStatementMenu.js';

const SHOP_ADVICE = 'A delivery’s bill comes here by itself.';
const GANG_ADVICE = 'Add what you pay as you go, and a bill when the work is measured.';

const agreementLines = ({ agreed, paid, left }, money) => [
  ['Agreed for the job', money(agreed)],
  ['Paid so far', money(paid)],
  [left < 0 ? 'Paid beyond that' : 'Left to pay', money(Math.abs(left))],
];

function Summary({ account, range, hasOtherSites }) {
  const link = useLink();
  const money = useMoney();
  const { siteId, supplierId, buckets, agreement, tally } = account;
  const { value } = useBalance()(account.balance);
  const ages = AGE_BUCKETS.map(
    ({ label }, index) => buckets[index] > 0 && [`Unpaid for ${label}`, money(buckets[index])],
  );
  return (
    <>
      <Card tinted>
        <Row wrap between>
          <Text variant="figure" tone="onTint" role="heading" aria-level={2}>
            {value}
          </Text>
          {hasOtherSites && (
            <Button
              mode="outlined"
              label="All sites"
              {...link('AllSites', { siteId, supplierId, range })}
            />
          )}
        </Row>
        {account.balance > 0 && <FigureLines lines={ages} />}
        {agreement && <FigureLines lines={agreementLines(agreement, money)} />}
        <TalliedLine tally={tally} />
      </Card>
      <TallyNotice tally={tally} />
      <PendingNotice account={account} count={account.pending} />
    </>
  );
}

/** A supplier's khata at the current site, or at the route's `siteId`. */
export function KhataScreen({ route }) {
  const link = useLink();
  const { sites } = useSites();
  const siteId = useRouteSite(route).id;
  const { menu } = useOverlays();
  const { supplierId, range } = route.params;
  const filter = useRange(range);
  const scope = { siteId, supplierId };
  const account = useRead(khataSummary, scope);
  const offerStatement = useStatementMenu(scope, filter.range);

  const onScreen = { ...scope, upTo: filter.range.to };
  const add = (type) => link('KhataEntryForm', { ...onScreen, type });
  const more = () =>
    menu(account?.name, [
      {
        icon: 'check-all',
        label: 'Mark as tallied',
        caption: 'Record the balance that both sides agreed',
        ...link('TallyForm', onScreen),
      },
      { icon: 'sale-outline', label: 'Add discount', ...add('discount') },
      {
        icon: 'cash-refund',
        label: 'Add refund',
        caption: 'Money that the supplier handed back',
        ...add('refund'),
      },
      {
        icon: 'pencil-outline',
        label: 'Edit supplier',
        caption: account?.phone ?? 'Name, phone and opening balance',
        ...link('SupplierForm', { id: supplierId, siteId }),
      },
    ]);
  const actions = (
    <>
      <IconButton icon="share-variant-outline" label="Statement" onPress={offerStatement} />
      <IconButton icon="dots-vertical" label="More actions" onPress={more} />
    </>
  );
  const footer = (
    <Row wrap>
      <Button grow mode="outlined" label="Add bill" {...add('bill')} />
      <Button grow mode="outlined" label="Add advance" {...add('advance')} />
      <Button grow mode="contained" label="Add payment" {...add('payment')} />
    </Row>
  );
  return (
    <Screen title={account?.name} subtitle={account?.siteName} actions={actions} footer={footer}>
      <KhataList
        scope={scope}
        filter={filter}
        summary={
          account && (
            <Summary account={account} range={filter.range} hasOtherSites={sites.length > 1} />
          )
        }
        whenNew={`No entries at this site yet. ${account?.gang ? GANG_ADVICE : SHOP_ADVICE}`}
      />
    </Screen>
  );
}

KhataScreen.opensWith = ({ siteId, supplierId, range }, today) => [
  [khataSummary, { siteId, supplierId }],
  [khataPage, { siteId, supplierId, ...rangeOf(today, range) }],
];
