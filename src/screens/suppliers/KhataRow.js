import { FigureLine, useBalance } from '../../components/Figures.js';
import { Row } from '../../components/Layout.js';
import { ListRow } from '../../components/List.js';
import { Text } from '../../components/Text.js';
import { ENTRY_KINDS } from '../../constants/entries.js';
import { PAYMENT_MODES } from '../../constants/kinds.js';
import { useMoney } from '../../contexts/services.js';
import { useLink } from '../../hooks/useLink.js';
import { khataDetail, openingLabel } from '../../reports/wording.js';
import { makeStyles } from '../../theme/makeStyles.js';
import { size, space } from '../../theme/tokens.js';
import { formatDay } from '../../utils/dates.js';
import { dotted } from '../../utils/text.js';

const useStyles = makeStyles((colors) => ({
  // A row fills only one of the two columns, so a long amount has room to grow.
  column: { minWidth: size.emblem + space.md },
  head: { paddingBottom: space.xs, borderBottomWidth: size.outline, borderColor: colors.primary },
}));

function Columns({ title, debit, credit, variant, debitTone, style }) {
  const styles = useStyles();
  return (
    <Row style={style}>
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

export function KhataHead({ khata, range }) {
  const styles = useStyles();
  const balance = useBalance();
  return (
    <>
      {(range.from || khata.broughtForward !== 0) && (
        <FigureLine label={openingLabel(range)} {...balance(khata.broughtForward)} />
      )}
      {range.from && <FigureLine label="Closing balance" {...balance(khata.closing)} />}
      <Columns
        variant="label"
        title="Latest first"
        debit="Debit (paid)"
        credit="Credit (bill)"
        style={styles.head}
      />
    </>
  );
}

export function KhataRow({ entry }) {
  const link = useLink();
  const money = useMoney();
  const balance = useBalance();
  const { label, form } = ENTRY_KINDS[entry.kind];
  const sign = entry.owed < 0 ? -1 : 1;
  const detail = khataDetail({ ...entry, mode: null });
  return (
    <ListRow {...link(form, { id: entry.id })}>
      <Columns
        variant="heading"
        title={label}
        debit={sign < 0 && money(entry.amount)}
        credit={sign > 0 && money(entry.amount)}
        debitTone="success"
      />
      <FigureLine
        label={dotted(formatDay(entry.date), PAYMENT_MODES[entry.mode]?.label)}
        value={balance(entry.balance).value}
        tone="muted"
      />
      {detail !== '' && <Text variant="caption">{detail}</Text>}
    </ListRow>
  );
}
