// A `tone` names a colour of the theme.

export const SITE_STATUSES = {
  active: { label: 'Active', tone: 'success' },
  paused: { label: 'Paused', tone: 'warning' },
  completed: { label: 'Completed', tone: 'muted' },
};

export const CATEGORIES = {
  mistri: { label: 'Mistri', group: 'Mistri', hired: ['mistri', 'mistris'] },
  skilled: { label: 'Skilled', group: 'Skilled labour', hired: ['skilled', 'skilled'] },
  helper: { label: 'Helper', group: 'Helpers', hired: ['helper', 'helpers'] },
};

export const MARKS = {
  full: { letter: 'P', label: 'Present', tone: 'success', halfDays: 2 },
  half: { letter: 'H', label: 'Half day', tone: 'warning', halfDays: 1 },
  absent: { letter: 'A', label: 'Absent', tone: 'error', halfDays: 0 },
};

export const PAYMENT_MODES = {
  cash: { label: 'Cash' },
  upi: { label: 'UPI' },
  bank: { label: 'Bank' },
};

export const BUDGET_LEVELS = {
  none: { label: 'No budget set', tone: 'muted' },
  ok: { label: 'Within budget', tone: 'success' },
  amber: { label: 'Near the limit', tone: 'warning' },
  red: { label: 'Over budget', tone: 'error' },
};

/** A table above as the options of a picker. */
export const optionsOf = (table) =>
  Object.entries(table).map(([value, { label }]) => ({ value, label }));
