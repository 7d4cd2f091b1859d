import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button.js';
import { FigureLine } from '../../components/Figures.js';
import { Card, Row } from '../../components/Layout.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { entryLink } from '../../hooks/useLink.js';
import { openChallans } from '../../queries/khata.js';
import { usePages } from '../../queries/useRead.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';

/** Asks whether a new bill is for challans that are in the khata already, and leads to them. */
export function OpenChallans({ account: { siteId, supplierId, name }, onSeparate }) {
  const navigation = useNavigation();
  const money = useMoney();
  const open = usePages(openChallans, { siteId, supplierId });
  const header = (
    <Card tinted title="Is the bill for these challans?">
      <Text variant="caption">
        They are in the khata already, so their invoice needs no entry. If it differs, open the
        challan and correct it.
      </Text>
      {open?.unpaid > 0 && <FigureLine label="Unpaid on them" value={money(open.unpaid)} />}
    </Card>
  );
  const yes = open?.pending
    ? {
        label: 'Yes, fill in rates',
        onPress: () => navigation.replace('PendingRates', { siteId, supplierId }),
      }
    : { label: 'Yes, add nothing', onPress: navigation.goBack };
  const footer = (
    <Row wrap>
      <Button grow mode="outlined" label="No, another bill" onPress={onSeparate} />
      <Button grow mode="contained" {...yes} />
    </Row>
  );
  return (
    <Screen title="Add bill" subtitle={name} footer={footer}>
      <List
        fits={6}
        rows={open?.rows}
        onEnd={open?.more}
        header={header}
        renderRow={(challan) => (
          <EntryRow
            title={formatDay(challan.date)}
            value={money(challan.amount)}
            caption={dotted(challan.pending && 'Rate pending', challan.detail)}
            {...entryLink(challan)}
          />
        )}
      />
    </Screen>
  );
}
