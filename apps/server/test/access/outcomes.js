/**
 * Everything in a row belongs to the `owner`. The `follower` follows them, they have `blocked` one rider,
 * and the `organiser` runs their events.
 */
export const RIDERS = ['stranger', 'follower', 'blocked', 'owner'];
/** The `gate` is that of an attraction which the owner has not booked. */
export const STAFF_ROLES = ['staff', 'crew', 'gate', 'cashier', 'finance'];
export const CALLERS = ['anonymous', ...RIDERS, ...STAFF_ROLES, 'organiser', 'otherOrganiser', 'admin'];

/** What each caller gets: `ok` or a refusal's code. `usual` is for the signed-in callers who are not named. */
export const outcomes = (usual, named) => ({
  ...Object.fromEntries(CALLERS.map((caller) => [caller, usual])),
  anonymous: 'sign_in_needed',
  ...named,
});

export const ANYONE = outcomes('ok', { anonymous: 'ok' });
export const SIGNED_IN = outcomes('ok');
export const NOT_BLOCKED = outcomes('ok', { blocked: 'not_found' });
/** Others cannot even tell that it exists. */
export const OWNER = outcomes('not_found', { owner: 'ok' });
export const ADMIN = outcomes('forbidden', { admin: 'ok' });
export const CREW = { ...ADMIN, staff: 'ok', crew: 'ok' };
export const CASHIERS = { ...ADMIN, staff: 'ok', cashier: 'ok' };
export const FINANCE = { ...ADMIN, finance: 'ok' };
export const CASHIERS_AND_FINANCE = { ...CASHIERS, finance: 'ok' };
export const ORGANISERS = { ...ADMIN, organiser: 'ok', otherOrganiser: 'ok' };
export const ITS_ORGANISER = { ...ORGANISERS, otherOrganiser: 'not_found' };

/** For a row whose call changes who the riders are to each other, or signs them out: it gets riders of its own. */
export const ALONE = { hasOwnRiders: true };
