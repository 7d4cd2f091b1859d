// What the count of one material and the count of everything share.
import { MoneyField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { ONE_UNIT, unitWord } from '../../utils/quantity.js';

export const OpeningRateField = ({ material, label = 'Rate', ...field }) => (
  <MoneyField
    label={label}
    hint={`For one ${unitWord(material, ONE_UNIT)}, if known. It is not spend.`}
    {...field}
  />
);

export const GapUsedField = ({ material, ...field }) => (
  <CheckField label="The gap was used" hint={`${material.name} used but not logged`} {...field} />
);
