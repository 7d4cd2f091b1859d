// What the challan's form and the screen for pending rates share.
import { NumberField } from '../../components/form/TextField.js';
import { Notice } from '../../components/Notice.js';
import { useMoney } from '../../contexts/services.js';
import { rateJump } from '../../services/challans/lastTerms.js';
import { formatDay } from '../../utils/dates.js';
import { oneUnit } from '../../utils/quantity.js';

export const GstField = (props) => <NumberField half label="GST" unit="%" {...props} />;

/** Points out a `rate`, as typed for a `line`, that is far from the supplier's last. */
export function RateJump({ rate, line, earlier }) {
  const money = useMoney();
  const jump = rateJump(rate, line, earlier);
  if (!jump) return null;
  const { percent, isHigher, last } = jump;
  return (
    <Notice
      message={`${percent} ${isHigher ? 'above' : 'below'} their last rate: ${money(last.unitRate)} for ${oneUnit(last)} on ${formatDay(last.date)}.`}
    />
  );
}
