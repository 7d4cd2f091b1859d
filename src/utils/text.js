// Pasted text brings direction marks and soft hyphens along. Joiners stay: Indian scripts use them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SPACES = /[\s\u0000-\u001f\u007f]+/g;

export const tidy = (text) =>
  String(text ?? '')
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(SPACES, ' ')
    .trim();

/** The form in which names are compared and searched. */
export const nameKeyOf = (text) =>
  tidy(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/\u200c|\u200d/g, '');

export const matches = (search, ...texts) =>
  texts.some((text) => nameKeyOf(text).includes(nameKeyOf(search)));

export const counted = (count, one, many = `${one}s`) =>
  `${count} ${String(count) === '1' ? one : many}`;

/** The parts of a caption that exist, with a dot between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
