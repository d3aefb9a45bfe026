import { dateIn } from '../support/attractions.js';

/** The input that names what `make(scene)` gives, with `more` beside its id. */
export const byId = (make, more) => async (scene) => ({ id: (await make(scene)).id, ...more });

export const theOwner =
  (more) =>
  ({ owner }) => ({ userId: owner.id, ...more });

export const nextMonth = (server) => dateIn(server, 30);

export const reportSpan = ({ server }) => ({
  networkCode: 'jogja_bus',
  from: dateIn(server, -3),
  to: dateIn(server, 30),
});

export const reason = 'Sample reason';
