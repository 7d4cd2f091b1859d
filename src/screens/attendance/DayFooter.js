import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { Fill } from '../../components/Layout.js';
import { Tap } from '../../components/Tap.js';
import { Text } from '../../components/Text.js';
import { useMoney } from '../../contexts/services.js';
import { totalDay } from '../../services/attendance/marks.js';
import { isTextLarge, makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { dotted } from '../../utils/text.js';
import { asTapped } from './useDayRows.js';

const useStyles = makeStyles((colors) => ({
  footer: {
    padding: space.xs,
    paddingLeft: space.md,
    borderTopWidth: size.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  crew: { minWidth: size.target, alignItems: 'center' },
}));

const totalTapped = (saved, taps) => totalDay(saved.map((row) => asTapped(row, taps)));

export function DayFooter({ saved, pending, hired, actions }) {
  const { taps } = useStore(pending);
  return <Footer {...totalTapped(saved, taps)} hired={hired} actions={actions} />;
}

// It takes the figures apart from the rows, so that a tap redraws only the words that changed.
function Footer({ present, half, absent, unmarked, wages, hired, actions }) {
  const styles = useStyles();
  const money = useMoney();
  return (
    <View style={styles.footer}>
      <Text variant="tag" tone="muted" role="status">
        {dotted(
          `${present} present · ${half} half · ${absent} absent`,
          hired.heads && `${hired.heads} hired`,
        )}
      </Text>
      <View style={styles.line}>
        <Fill role="status">
          <Text variant="heading">{`Wages ${money(wages)}`}</Text>
          {hired.amount > 0 && <Text variant="tag">{`Day labour ${money(hired.amount)}`}</Text>}
        </Fill>
        <Button
          mode="contained"
          label={isTextLarge() ? 'All present' : 'Mark all present'}
          aria-label="Mark all present"
          disabled={unmarked === 0}
          onPress={actions.markAllPresent}
        />
        <Tap aria-label="Whole crew" onPress={actions.more} style={styles.crew}>
          <Icon name="account-group-outline" tone="primary" />
          <Text variant="tag" tone="primary">
            Crew
          </Text>
        </Tap>
      </View>
    </View>
  );
}
