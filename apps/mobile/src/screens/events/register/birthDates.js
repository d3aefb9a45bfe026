// A birth date is typed as digits, day first, which is quicker than paging a calendar back thirty years.

const STORED = /^(\d{4})-(\d\d)-(\d\d)$/;

/** What the form holds for what was typed: `1990-08-17` once it is whole, and until then the bare digits. */
export function readBirthDate(typed) {
  if (STORED.test(typed)) return typed;
  const digits = typed
    .replace(/(^|\D)(\d)(?=\D)/g, (_, before, digit) => `${before}0${digit}`)
    .replace(/\D/g, '')
    .slice(0, 8);
  return digits.replace(/^(\d\d)(\d\d)(\d{4})$/, '$3-$2-$1');
}

/** `17/08/1990`, or as much of it as there is. */
export function showBirthDate(value) {
  const digits = value.replace(STORED, '$3$2$1');
  return [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)].filter(Boolean).join('/');
}
