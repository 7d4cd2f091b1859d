export const pick = (source, keys, convert = (value) => value) =>
  Object.fromEntries(keys.map((key) => [key, convert(source[key])]));
