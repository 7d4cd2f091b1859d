/** Input that the books cannot take. Its message is written for the user. */
export class Refusal extends Error {
  /** `fields` maps a form's field to the message that belongs under it. */
  constructor(message, fields = {}) {
    super(message);
    this.name = 'Refusal';
    this.fields = fields;
  }
}

export function refuse(message, field) {
  throw new Refusal(message, field ? { [field]: message } : {});
}

/** A save that goes through once it is sent again with `code` among its `confirmed`. */
class Warning extends Error {
  constructor({ code, title, message, action }) {
    super(message);
    this.name = 'Warning';
    Object.assign(this, { code, title, action });
  }
}

export function warn({ confirmed = [] }, warning) {
  if (!confirmed.includes(warning.code)) throw new Warning(warning);
}

/** Repeats `save` for as long as `agree` accepts its warnings. */
export async function saveWithConsent(save, agree, confirmed = []) {
  try {
    return { saved: true, result: await save(confirmed) };
  } catch (error) {
    if (!(error instanceof Warning)) throw error;
    if (!(await agree(error))) return { saved: false };
    return saveWithConsent(save, agree, [...confirmed, error.code]);
  }
}
