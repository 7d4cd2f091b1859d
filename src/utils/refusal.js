/** Input that the books cannot take. Its message is written for the user. */
export class Refusal extends Error {
  /**
   * `fields` maps a form's field to the message that belongs under it. `entry` is the `{ kind, id }`
   * of another entry that has to be corrected first.
   */
  constructor(message, fields = {}, entry = null) {
    super(message);
    Object.assign(this, { name: 'Refusal', fields, entry });
  }
}

export function refuse(message, field, entry) {
  throw new Refusal(message, field ? { [field]: message } : {}, entry);
}

/** A save that goes through once it is sent again with an answer among its `confirmed`. */
class Warning extends Error {
  constructor(question) {
    super(question.message);
    Object.assign(this, question, { name: 'Warning' });
  }
}

export const isForUser = (error) => error instanceof Refusal || error instanceof Warning;

/** Asks `{ code, title, message, action }`. The save goes on, or is dropped. */
export function warn({ confirmed = [] }, question) {
  if (!confirmed.includes(question.code)) throw new Warning(question);
}

/** Asks `{ code, title, message, choices }`, and returns the `value` of the `{ value, label }` chosen. */
export function choose({ confirmed = [] }, question) {
  const chosen = question.choices.find(({ value }) =>
    confirmed.includes(`${question.code}=${value}`),
  );
  if (!chosen) throw new Warning(question);
  return chosen.value;
}

/** Repeats `save` for as long as `agree` answers its warnings. A plain yes takes the first choice. */
export async function saveWithConsent(save, agree, confirmed = []) {
  try {
    return { saved: true, result: await save(confirmed) };
  } catch (error) {
    if (!(error instanceof Warning)) throw error;
    const answer = await agree(error);
    if (!answer) return { saved: false };
    const { code, choices } = error;
    const given = choices ? `${code}=${answer === true ? choices[0].value : answer}` : code;
    return saveWithConsent(save, agree, [...confirmed, given]);
  }
}
