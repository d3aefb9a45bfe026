import { randomUUID } from 'node:crypto';
import { publishAttraction } from '../support/attractions.js';
import { riders } from '../support/community.js';
import { EMERGENCY_PHONE, HOME, useEveryFeature } from '../support/everyFeature.js';
import { RIDERS, STAFF_ROLES } from './outcomes.js';

const words = (label) => `Owned ${label}`;

export async function castRiders(server) {
  const cast = Object.fromEntries(
    (await riders(server, RIDERS.length)).map((rider, index) => [RIDERS[index], rider]),
  );
  await cast.follower.follow({ id: cast.owner.id });
  await cast.owner.acceptFollower({ id: cast.follower.id });
  await cast.owner.block({ id: cast.blocked.id });
  return cast;
}

/** The server, a client for each caller, and what the owner has `made` by using every feature. */
export async function setScene(server) {
  const scene = {
    server,
    anonymous: server.anonymous,
    ...(await castRiders(server)),
    staff: await server.operator('staff'),
    crew: await server.operator('crew'),
    gate: await server.operator('gate', { attractionId: (await publishAttraction(server)).id }),
    cashier: await server.operator('cashier'),
    finance: await server.operator('finance'),
    organiser: await server.operator('organiser'),
    otherOrganiser: await server.operator('organiser'),
    admin: await server.admin(),
    unique: () => randomUUID().slice(0, 8),
  };
  const { owner: rider, follower: friend, blocked: foe, organiser } = scene;
  return { ...scene, made: await useEveryFeature(server, { rider, friend, foe, organiser, words }) };
}

const ALL_BUT_BLOCKED = ['stranger', 'follower', ...STAFF_ROLES, 'organiser', 'otherOrganiser', 'admin'];

/** Each of the owner's things, as text that gives it away, with the only others whom any reply may show it to. */
export const secretsOf = ({ owner, made }) => ({
  'e-mail': [[owner.identifier], ['staff', 'cashier', 'finance', 'organiser', 'admin']],
  'emergency contact': [
    [words('emergency'), EMERGENCY_PHONE],
    ['organiser', 'admin'],
  ],
  'shipping address': [[words('address')], ['admin']],
  'top-up and ticket': [
    [made.payment.id, made.ticket.id],
    ['staff', 'crew', 'cashier', 'finance', 'admin'],
  ],
  'unshared trip': [
    [made.trip.id, words('problem')],
    ['staff', 'crew', 'finance', 'admin'],
  ],
  booking: [[made.booking.id], ['staff', 'crew', 'finance', 'admin']],
  'phone and its key': [[words('phone'), owner.session.scanKey], []],
  'start of a run': [[String(HOME.lat).slice(0, -1)], []],
  'private run': [[words('private run')], []],
  'run for followers': [[words('followers run')], ['follower']],
  'public run and posts': [[words('public run'), words('post'), words('journey')], ALL_BUT_BLOCKED],
});
