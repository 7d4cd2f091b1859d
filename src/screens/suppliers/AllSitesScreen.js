import { Button, IconButton } from '../../components/Button.js';
import { FigureLines, useBalance } from '../../components/Figures.js';
import { Card, Row } from '../../components/Layout.js';
import { rangeOf, useRange } from '../../components/RangeFilter.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useLink } from '../../hooks/useLink.js';
import { khataAtAllSites, khataPage } from '../../queries/khata.js';
import { useRead } from '../../queries/useRead.js';
import { KhataList } from './KhataList.js';
import { PendingNotice, TalliedLine, TallyNotice } from './KhataNotices.js';
import { useStatementMenu } from './useStatementMenu.js';

function Summary({ total, sites, tally }) {
  const balance = useBalance();
  return (
    <>
      <Card tinted>
        <Text variant="figure" tone="onTint" role="heading" aria-level={2}>
          {balance(total).value}
        </Text>
        <FigureLines lines={sites.map((site) => [site.siteName, balance(site.balance).value])} />
        <TalliedLine tally={tally} />
      </Card>
      <TallyNotice tally={tally} />
      {sites.map((site) => (
        <PendingNotice
          key={site.siteId}
          account={site}
          count={site.pending}
          siteName={site.siteName}
        />
      ))}
    </>
  );
}

/** A supplier's khata for all sites together, as the supplier keeps it. */
export function AllSitesScreen({ route }) {
  const link = useLink();
  const { range, ...origin } = route.params;
  const scope = { supplierId: origin.supplierId };
  const filter = useRange(range);
  const summary = useRead(khataAtAllSites, origin);
  const offerStatement = useStatementMenu(scope, filter.range);
  const onScreen = { ...origin, upTo: filter.range.to };
  const footer = (
    <Row wrap>
      <Button
        grow
        mode="outlined"
        label="Mark as tallied"
        {...link('TallyForm', { ...onScreen, allSites: true })}
      />
      <Button
        grow
        mode="contained"
        label="Pay across sites"
        {...link('PayAcrossSites', onScreen)}
      />
    </Row>
  );
  return (
    <Screen
      title={summary?.name}
      subtitle="All sites together"
      actions={
        <IconButton icon="share-variant-outline" label="Statement" onPress={offerStatement} />
      }
      footer={footer}
    >
      <KhataList
        scope={scope}
        filter={filter}
        summary={summary && <Summary {...summary} />}
        whenNew="No entries at any site yet."
      />
    </Screen>
  );
}

AllSitesScreen.opensWith = ({ range, ...origin }, today) => [
  [khataAtAllSites, origin],
  [khataPage, { supplierId: origin.supplierId, ...rangeOf(today, range) }],
];
