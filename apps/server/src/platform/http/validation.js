import { z } from 'zod';
import { invalidInput } from '../errors/refusal.js';

const MAX_FIELDS_NAMED = 20;

// Compiling every schema at once would add a second to the start.
function compiledWhenUsed(schema) {
  let compiled;
  return () => (compiled ??= z.compile(schema));
}

/**
 * Fastify's validator for zod schemas, which refuses with each field's first problem.
 *
 * @param abortEarly stops at the first bad field. Listing all the faults of a huge list would take seconds
 */
export const checkInput =
  ({ abortEarly }) =>
  ({ schema, httpPart }) => {
    const compiled = compiledWhenUsed(schema);
    return (input) => {
      const { data, error } = compiled().safeParse(input, abortEarly ? { abortEarly } : undefined);
      if (!error) return { value: data };
      const problems = error.issues.slice(0, MAX_FIELDS_NAMED).reverse();
      const fields = problems.map(({ path, message }) => [path.join('.') || httpPart, message]);
      return { error: invalidInput(Object.fromEntries(fields)) };
    };
  };

/** Fastify's serializer. Parsing drops whatever a reply's schema does not name. */
export function writeReply({ schema }) {
  const compiled = compiledWhenUsed(schema);
  return (reply) => JSON.stringify(compiled().parse(reply));
}
