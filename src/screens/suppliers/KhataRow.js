import { View } from 'react-native';
import { BillLines } from '../../components/BillLines.js';
import { FigureLine, useBalance } from '../../components/Figures.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { ListRow } from '../../components/List.js';
import { Text } from '../../components/Text.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { entryLink } from '../../hooks/useLink.js';
import { differenceWords, itemsOf, khataLabel, tallyTitle } from '../../reports/khataWording.js';
import { isTextLarge, makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';

const useStyles = makeStyles((colors) => ({
  // A row fills only one of the two columns, so a long amount has room to grow.
  column: { minWidth: size.emblem + space.md },
  head: { paddingBottom: space.xs, borderBottomWidth: size.outline, borderColor: colors.primary },
}));

/** Large text leaves no room for columns, so there a row is its title and its one amount. */
function Columns({ title, debit, credit, variant, debitTone }) {
  const styles = useStyles();
  if (isTextLarge()) {
    return (
      <FigureLine strong label={title} value={debit || credit} tone={debit ? debitTone : 'text'} />
    );
  }
  return (
    <Row>
      <Text variant={variant} fill>
        {title}
      </Text>
      <Text variant={variant} align="right" tone={debitTone} style={styles.column}>
        {debit}
      </Text>
      <Text variant={variant} align="right" style={styles.column}>
        {credit}
      </Text>
    </Row>
  );
}

export function KhataHead() {
  const headings = !isTextLarge() && { debit: 'Debit (paid)', credit: 'Credit (bill)' };
  return (
    <View style={useStyles().head}>
      <Columns variant="label" title="Latest first" {...headings} />
    </View>
  );
}

export function KhataRow({ entry }) {
  const money = useMoney();
  const balance = useBalance();
  const { detail } = itemsOf(entry);
  const caption = dotted(entry.siteName, detail, entry.note, entry.hasPhoto && 'Photo');
  return (
    <ListRow {...entryLink(entry)}>
      <Columns
        variant="heading"
        title={khataLabel(entry)}
        debit={!entry.isCredit && money(entry.amount)}
        credit={entry.isCredit && money(entry.amount)}
        debitTone="success"
      />
      <FigureLine
        label={dotted(formatDay(entry.date), PAYMENT_MODES[entry.mode]?.label)}
        value={balance(entry.balance).value}
        tone="muted"
      />
      {caption !== '' && <Text variant="caption">{caption}</Text>}
      {entry.lines && <BillLines bill={entry} />}
    </ListRow>
  );
}

/** The line drawn across a khata where both sides agreed. */
export function TallyRow({ tally }) {
  const money = useMoney();
  const { value } = useBalance()(tally.agreed);
  const tone = tally.difference ? 'warning' : 'success';
  return (
    <ListRow {...entryLink(tally)}>
      <Row>
        <Icon
          name={tally.difference ? 'alert-outline' : 'check-all'}
          tone={tone}
          size={size.smallIcon}
        />
        <Text variant="label" tone={tone} fill>
          {tallyTitle(tally)}
        </Text>
      </Row>
      <Text variant="caption">
        {dotted(`Agreed: ${value}`, differenceWords(tally, money), tally.note)}
      </Text>
    </ListRow>
  );
}
