import { StyleSheet, View } from 'react-native';
import { FigureLine } from '../../components/Figures.js';
import { EntryRow, ListRow } from '../../components/List.js';
import { Text } from '../../components/Text.js';
import { CATEGORIES, SITE_STATUSES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { space } from '../../theme/tokens.js';
import { balanceWords } from '../../utils/money.js';
import { counted, dotted } from '../../utils/text.js';

const styles = StyleSheet.create({
  person: { paddingTop: space.sm },
  site: { paddingLeft: space.md },
});

function whoWords({ workerId, trade, category, active, gang }) {
  if (workerId) return dotted(trade ?? CATEGORIES[category].label, !active && 'has left');
  return gang ? 'Gang' : 'Supplier';
}

const siteWords = ({ siteName, siteStatus }) =>
  siteStatus === 'active'
    ? siteName
    : `${siteName} (${SITE_STATUSES[siteStatus].label.toLowerCase()})`;

/** One site's account. Someone with several has their total above the first. */
export function DueRow({ account, isFirst }) {
  const link = useLink();
  const money = useMoney();
  const { siteId, workerId, supplierId, label, siteCount } = account;
  const value = balanceWords(account.owed, money);
  const opening = workerId
    ? link('Worker', { siteId, workerId })
    : link('Khata', { siteId, supplierId });
  if (siteCount === 1) {
    const caption = dotted(whoWords(account), siteWords(account));
    return <EntryRow title={label} value={value} caption={caption} {...opening} />;
  }
  return (
    <>
      {isFirst && (
        <View style={styles.person}>
          <FigureLine strong label={label} value={balanceWords(account.owedInAll, money)} />
          <Text variant="caption">{dotted(whoWords(account), counted(siteCount, 'site'))}</Text>
        </View>
      )}
      <View style={styles.site}>
        <ListRow aria-label={`${label}, ${siteWords(account)} ${value}`} {...opening}>
          <FigureLine label={siteWords(account)} value={value} tone="primary" />
        </ListRow>
      </View>
    </>
  );
}
