// Pasted text brings direction marks and soft hyphens along. Joiners stay: Indian scripts use them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const SPACES = /[\s\u0000-\u001f\u007f]+/g;
// With the u flag, only a surrogate that has lost its other half matches. Some keyboards send U+FFFD for it.
const HALF_CHARACTER = /[\ud800-\udfff\ufffd]/gu;
// Spaces, joiners, variation selectors, and the fillers that are used to type a blank name.
const UNSEEN =
  /[\s\u0080-\u009f\u061c\u115f\u1160\u180e\u2061-\u2064\u2800\u3164\uffa0]|\u034f|\u200c|\u200d|[\ufe00-\ufe0f]|[\u{e0000}-\u{e01ef}]/gu;
// Devanagari to Malayalam: each script's zero sits at xx66 or xxE6.
const INDIAN_DIGIT = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const FULL_WIDTH = /[！-～]/g;

export const toLatinDigits = (text) =>
  text
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(INDIAN_DIGIT, (digit) => (digit.charCodeAt(0) % 16) - 6);

export const tidy = (text) =>
  String(text ?? '')
    .replace(HALF_CHARACTER, '')
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(SPACES, ' ')
    .trim();

/** The form in which names are compared and searched. It is empty for text that shows nothing. */
export const nameKeyOf = (text) =>
  toLatinDigits(tidy(text).normalize('NFKC'))
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(UNSEEN, '');

const PHONE = /^[\d+\-–().,/]+$/;
const localDigits = (key) => key.replace(/^(?:\+91|0091|0)/, '').replace(/\D/g, '');

// The points of initials and the like. Between digits they are part of a number.
const withoutStops = (key) => key.replace(/(?<=\D)[.'-]/g, '');

/** Whether a search is in any of the texts. Initials and phone numbers are found however they were written. */
export function matches(search, ...texts) {
  const wanted = nameKeyOf(search);
  if (!wanted) return true;
  const letters = withoutStops(wanted);
  const digits = PHONE.test(wanted) && localDigits(wanted).slice(-10);
  return texts
    .map(nameKeyOf)
    .some(
      (key) =>
        key.includes(wanted) ||
        withoutStops(key).includes(letters) ||
        (digits && PHONE.test(key) && localDigits(key).includes(digits)),
    );
}

export const counted = (count, one, many = `${one}s`) =>
  `${count} ${String(count) === '1' ? one : many}`;

/** The parts of a caption that exist, with a dot between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
