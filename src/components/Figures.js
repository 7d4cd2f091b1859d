import { Children, createContext, use } from 'react';
import { View } from 'react-native';
import { useMoney } from '../contexts/services.js';
import { isTextLarge, makeStyles } from '../theme/makeStyles.js';
import { radius, space } from '../theme/tokens.js';
import { balanceWords } from '../utils/money.js';
import { Card, Row } from './Layout.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';

const useStyles = makeStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  // A card takes half a row, or a whole one when its figure needs it.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: space.xs },
  figure: { flexGrow: 1, justifyContent: 'center', gap: 0, padding: space.sm },
  wide: { minWidth: '100%' },
  opener: { flexGrow: 1, borderRadius: radius.card },
  value: { marginLeft: 'auto' },
  label: { flexShrink: 1, maxWidth: '100%' },
}));

const HALF_ROW_LETTERS = 10;
const wholeRowLetters = () => (isTextLarge() ? 12 : 18);

/** Whether any figure of a grid is long, so that all of them are set smaller together. */
const CrowdedContext = createContext(false);

/** FigureCards in pairs. A `wide` one has a row to itself. */
export function FigureGrid({ children }) {
  const styles = useStyles();
  const cards = Children.toArray(children);
  return (
    <CrowdedContext value={cards.some(({ props }) => props.value.length > HALF_ROW_LETTERS)}>
      <View style={styles.grid}>
        {cards.map((card) => (
          <View key={card.key} style={[styles.cell, card.props.wide && styles.wide]}>
            {card}
          </View>
        ))}
      </View>
    </CrowdedContext>
  );
}

/** With `onPress`, it opens what is behind its figure. */
export function FigureCard({ onPress, ...figure }) {
  const styles = useStyles();
  if (!onPress) return <Figure {...figure} />;
  return (
    <Tap onPress={onPress} style={styles.opener}>
      <Figure {...figure} />
    </Tap>
  );
}

function Figure({ label, value, tone, tinted }) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      tinted={tinted}
      style={useStyles().figure}
    >
      <Text
        variant={use(CrowdedContext) || value.length > wholeRowLetters() ? 'title' : 'figure'}
        tone={tone}
        align="center"
      >
        {value}
      </Text>
      <Text variant="caption" align="center">
        {label}
      </Text>
    </Card>
  );
}

/** A label with its figure at the right. The figure drops to a line of its own before it is cut. */
export function FigureLine({ label, value, tone, strong }) {
  const styles = useStyles();
  return (
    <Row wrap>
      <Text variant={strong ? 'heading' : 'caption'} style={styles.label}>
        {label}
      </Text>
      <Text variant={strong ? 'heading' : 'label'} tone={tone} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

/** [label, value, tone] lines, close together. A false line is left out. */
export function FigureLines({ lines }) {
  return (
    <View>
      {lines.filter(Boolean).map(([label, value, tone], index) => (
        <FigureLine key={index} label={label} value={value} tone={tone} />
      ))}
    </View>
  );
}

const BALANCE_TONES = { 1: 'text', 0: 'muted', '-1': 'success' };

/** The `value` and `tone` of a balance, for any of the above. */
export function useBalance() {
  const money = useMoney();
  return (paise) => ({ value: balanceWords(paise, money), tone: BALANCE_TONES[Math.sign(paise)] });
}
