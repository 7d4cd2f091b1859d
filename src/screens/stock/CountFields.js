// What the count of one material and the count of everything share.
import { MoneyField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { ONE_UNIT, unitWord } from '../../utils/quantity.js';

export const OpeningRateField = ({ material, label = 'Rate', ...field }) => (
  <MoneyField
    label={label}
    hint={`For one ${unitWord(material, ONE_UNIT)}, if you know it. It adds nothing to spend.`}
    {...field}
  />
);

export const GapUsedField = ({ material, ...field }) => (
  <CheckField
    label="The gap was used"
    hint={`Tick if ${material.name} went into the work unlogged`}
    {...field}
  />
);
