// A path names a value inside a form, through objects and lists: 'lines.2.rate'.

export const valueAt = (whole, path) => path.split('.').reduce((part, key) => part?.[key], whole);

function withValue(whole, [key, ...deeper], value) {
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = deeper.length ? withValue(copy[key], deeper, value) : value;
  return copy;
}

/** A copy with each `{ path: value }` set. What lies off those paths is shared, not copied. */
export const withChanges = (whole, changes) =>
  Object.entries(changes).reduce(
    (changed, [path, value]) => withValue(changed, path.split('.'), value),
    whole,
  );

export const isWithin = (path, outer) => path === outer || path.startsWith(`${outer}.`);

const hasParts = (value) => typeof value === 'object' && value !== null;

/** Whether two values would read differently in a form, where every kind of empty is alike. */
export function readsDifferently(a, b) {
  if (a === b) return false;
  if (!hasParts(a) && !hasParts(b)) return String(a || '') !== String(b || '');
  return Object.keys({ ...a, ...b }).some((key) => readsDifferently(a?.[key], b?.[key]));
}
