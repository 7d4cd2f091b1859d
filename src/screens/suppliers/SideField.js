import { Segments } from '../../components/Segments.js';

const SIDES = [
  { value: false, label: 'I owe this' },
  { value: true, label: 'Advance paid' },
];

/** Whether a typed balance is an advance. */
export const SideField = (field) => <Segments label="Owed or advance" options={SIDES} {...field} />;
