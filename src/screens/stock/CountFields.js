// What the count of one material and the count of everything share.
import { MoneyField } from '../../components/form/TextField.js';
import { CheckField } from '../../components/form/Toggles.js';
import { oneUnit } from '../../utils/quantity.js';

export const OpeningRateField = ({ material, ...field }) => (
  <MoneyField
    label="Rate"
    hint={`For ${oneUnit(material)}, if known, to price any loss`}
    {...field}
  />
);

export const GapUsedField = ({ material, ...field }) => (
  <CheckField label="The gap was used" hint={`${material.name} used but not logged`} {...field} />
);
