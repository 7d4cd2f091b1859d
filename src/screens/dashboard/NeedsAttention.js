import { View } from 'react-native';
import { Icon } from '../../components/Icon.js';
import { useLayout } from '../../components/Layout.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { useBackupAlerts } from '../../hooks/useBackupAlerts.js';
import { useLink } from '../../hooks/useLink.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { radius, size, space } from '../../theme/tokens.js';
import { counted } from '../../utils/text.js';

const useStyles = makeStyles((colors) => ({
  box: {
    paddingTop: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.warningTint,
  },
}));

const someOf = (names, kind) =>
  names.length > 2 ? counted(names.length, kind) : names.join(' and ');

export function NeedsAttention({
  entriesAhead,
  todayUnmarked,
  lowMaterials,
  flaggedWorks,
  pendingRates,
}) {
  const link = useLink();
  const styles = useStyles();
  const layout = useLayout();
  const [backupAlert] = useBackupAlerts();
  const items = [
    entriesAhead && ['clock-alert-outline', 'Entries are dated after today', link('EntriesAhead')],
    todayUnmarked && ['account-check-outline', 'Today is not marked', link('Attendance')],
    lowMaterials.length > 0 && [
      'truck-outline',
      `Low stock: ${someOf(lowMaterials, 'material')}`,
      link('Materials', { view: 'Stock' }),
    ],
    flaggedWorks.length === 1 && [
      'ruler-square',
      `Over the estimate: ${flaggedWorks[0].name}`,
      link('Work', { id: flaggedWorks[0].id }),
    ],
    flaggedWorks.length > 1 && [
      'ruler-square',
      `Over the estimate: ${flaggedWorks.length} works`,
      link('Materials', { view: 'Works' }),
    ],
    pendingRates > 0 && [
      'tag-outline',
      `Rate pending on ${counted(pendingRates, 'challan')}`,
      link('PendingRates'),
    ],
    backupAlert && ['cloud-alert-outline', backupAlert.title, link('Backup')],
  ].filter(Boolean);
  if (!items.length) return null;
  return (
    <View style={styles.box}>
      <Text variant="label" tone="warning" role="heading" aria-level={2}>
        Needs attention
      </Text>
      {items.map(([icon, words, opening]) => (
        <Tap key={icon} style={layout.row} {...opening}>
          <Icon name={icon} tone="warning" size={size.smallIcon} />
          <Text fill>{words}</Text>
          <Icon name="chevron-right" />
        </Tap>
      ))}
    </View>
  );
}
