import { invalidInput } from '../refusal.js';

const MAX_FIELDS_NAMED = 20;

/**
 * Fastify's validator for zod schemas, which refuses with each field's first problem.
 *
 * @param abortEarly stops at the first bad field. Listing all the faults of a huge list would take seconds
 */
export const checkInput =
  ({ abortEarly }) =>
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input, abortEarly ? { abortEarly } : undefined);
    if (!error) return { value: data };
    const problems = error.issues.slice(0, MAX_FIELDS_NAMED).reverse();
    const fields = problems.map(({ path, message }) => [path.join('.') || httpPart, message]);
    return { error: invalidInput(Object.fromEntries(fields)) };
  };
