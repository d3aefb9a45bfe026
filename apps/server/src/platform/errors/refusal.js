import { refusalStatuses } from '@bus-ticket-running/contract';
import { messages } from '@bus-ticket-running/text';

/** An expected "no", sent as a 4xx. Any other error is a bug or an outage. */
export class Refusal extends Error {
  constructor(code, { message = messages.en.refusals[code], fields, details } = {}) {
    // A refusal's stack is never read, and taking one costs more than deciding to refuse.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(message);
    Error.stackTraceLimit = stackTraceLimit;
    if (!refusalStatuses[code]) throw new TypeError(`Unknown refusal: ${code}`);
    Object.assign(this, { code, fields, details });
  }

  get status() {
    return refusalStatuses[this.code];
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields, details: this.details };
  }
}

/** @param fields each field's problem, as a key of `messages.fields` or a sentence */
export function invalidInput(fields) {
  const sentences = Object.entries(fields).map(
    ([name, problem]) =>
      `${name}: ${Object.hasOwn(messages.en.fields, problem) ? messages.en.fields[problem] : problem}`,
  );
  return new Refusal('invalid_input', { message: sentences.join(' '), fields });
}

export const invalidField = (name, problem) => invalidInput({ [name]: problem });

export function orNotFound(row) {
  if (!row) throw new Refusal('not_found');
  return row;
}
