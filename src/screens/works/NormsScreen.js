import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { WORK_UNITS } from '../../constants/works.js';
import { useLink } from '../../hooks/useLink.js';
import { useRead } from '../../queries/useRead.js';
import { workTypeList } from '../../queries/works.js';
import { space } from '../../theme/tokens.js';
import { formatQuantity } from '../../utils/quantity.js';
import { dotted } from '../../utils/text.js';

const styles = StyleSheet.create({ sources: { paddingTop: space.sm } });

const normWords = (norm) => `${norm.name} ${formatQuantity(norm.quantity, norm)}`;

const Sources = () => (
  <Text variant="caption" style={styles.sources}>
    Sahul’s cement figures follow CPWD’s Delhi Schedule of Rates, in 50 kg bags, with 0.25 cum of
    mortar to a cum of brickwork and 0.0144 to a sq m of plaster. The others are usual estimating
    figures.
  </Text>
);

export function NormsScreen() {
  const link = useLink();
  return (
    <Screen
      title="Norms"
      subtitle="For every site"
      footer={<Button mode="contained" label="Add type" {...link('WorkTypeForm')} />}
    >
      <List
        rows={useRead(workTypeList)}
        header={<Text variant="caption">What each type of work takes. Tap one to change it.</Text>}
        footer={<Sources />}
        renderRow={(type) => (
          <EntryRow
            title={type.name}
            value={`for 1 ${WORK_UNITS[type.unit].label}`}
            tone="muted"
            caption={dotted(...type.norms.map(normWords)) || 'No norms yet'}
            {...link('WorkTypeForm', { id: type.id })}
          />
        )}
        empty={<EmptyState icon="ruler-square" message="There are no types of work." />}
      />
    </Screen>
  );
}

NormsScreen.opensWith = () => [[workTypeList]];
