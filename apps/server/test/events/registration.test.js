import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, PAYMENT_WINDOW_MS, toIso } from '@bus-ticket-running/rules';
import { createRace, enterRace, enterRunners, holdPlace, RUNNER_DETAILS } from '../support/events.js';
import { inboxOf, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();
const categoryFor = async (rider, event) => (await rider.getEvent(event)).categories[0];

test('a place is held while the runner pays, and the BIB comes with the money', async () => {
  const [event, rider] = [await createRace(server), await server.rider()];
  const { registration, payment, checkoutUrl } = await holdPlace(rider, event);
  assert.deepEqual(
    [registration.status, registration.bib, registration.qrToken, registration.holdUntil],
    ['pending_payment', null, null, toIso(server.clock.now() + PAYMENT_WINDOW_MS)],
  );
  assert.deepEqual([payment.amountIdr, payment.purpose, payment.refId], [150_000, 'event', registration.id]);
  assert.equal((await rider.getPayment({ id: registration.paymentId })).checkoutUrl, checkoutUrl);
  assert.equal((await categoryFor(rider, event)).placesLeft, 99);

  await Promise.all([server.webhook(payment), server.webhook(payment)]);
  const { status, bib, holdUntil } = await rider.getRegistration(registration);
  assert.deepEqual([status, bib, holdUntil], ['confirmed', '10K-0001', null]);
  assert.deepEqual(await inboxOf(rider), ['payment_paid', 'registration_confirmed']);
  assert.equal((await rider.getEvent(event)).myRegistration.bib, '10K-0001');
  await refused((await server.rider()).getRegistration(registration), 'not_found');
});

test('BIBs follow the order of payment in each category, and a cancelled one is not reused', async () => {
  const categories = [
    { code: '10K', distanceM: 10_000, feeIdr: 100_000, quota: 3 },
    { code: 'fun', distanceM: 3000, feeIdr: 0, quota: 3 },
  ];
  const event = await createRace(server, { categories });
  const [slow, quick, walker] = await Promise.all([server.rider(), server.rider(), server.rider()]);
  const hold = await holdPlace(slow, event);
  const first = await enterRace(server, quick, event);
  await quick.cancelRegistration(first);
  await server.webhook(hold.payment);
  const free = await holdPlace(walker, event, { categoryCode: 'FUN' });
  assert.deepEqual([free.payment, free.registration.status], [undefined, 'confirmed']);
  const bibs = [first, await slow.getRegistration(hold.registration), await enterRace(server, quick, event)];
  assert.deepEqual(
    [...bibs, free.registration].map((entry) => entry.bib),
    ['10K-0001', '10K-0002', '10K-0003', 'FUN-0001'],
  );
});

test('ten requests at once for the last place make one hold and nine "Full"', async () => {
  const event = await createRace(server, { quota: 1 });
  const riders = await Promise.all(Array.from({ length: 10 }, () => server.rider()));
  const outcomes = await Promise.allSettled(riders.map((rider) => holdPlace(rider, event)));
  const refusals = outcomes.flatMap(({ reason }) =>
    reason ? [[reason.status, reason.code, reason.message]] : [],
  );
  assert.deepEqual(refusals, Array(9).fill([409, 'full', 'Full']));
  const { placesLeft, canRegister, whyNotRegister } = await categoryFor(await server.rider(), event);
  assert.deepEqual([placesLeft, canRegister, whyNotRegister], [0, false, 'full']);
});

test("when A's hold lapses and B buys the place, A's late money is refunded", async () => {
  const [event, a, b] = [await createRace(server, { quota: 1 }), await server.rider(), await server.rider()];
  const hold = await holdPlace(a, event);
  server.clock.advance(PAYMENT_WINDOW_MS - 1);
  await server.sweep();
  await refused(holdPlace(b, event), 'full');
  server.clock.advance(1);
  await server.sweep();
  const entry = await enterRace(server, b, event);
  await server.webhook(hold.payment);

  const lapsed = await a.getRegistration(hold.registration);
  assert.deepEqual([lapsed.status, lapsed.cancelReason, lapsed.bib], ['cancelled', 'unpaid', null]);
  assert.equal((await a.getPayment(hold.payment)).refundedIdr, 150_000);
  assert.equal((await b.getRegistration(entry)).bib, '10K-0001');
  assert.deepEqual((await a.listRegistrations()).items, []);
});

test('a declined, abandoned or cancelled hold frees its place at once', async () => {
  const [event, rider] = [await createRace(server, { quota: 1 }), await server.rider()];
  const endings = [
    ({ payment }) => server.webhook(payment, 'failed'),
    ({ payment }) => rider.abandonPayment(payment),
    ({ registration }) => rider.cancelRegistration(registration),
  ];
  for (const end of endings) {
    const hold = await holdPlace(rider, event);
    await end(hold);
    assert.equal((await rider.getPayment(hold.payment)).status, 'failed');
    assert.equal((await categoryFor(rider, event)).placesLeft, 1);
  }
});

test('a runner has one live entry, and a repeated request is the same one', async () => {
  const [event, rider] = [await createRace(server), await server.rider()];
  const again = () => holdPlace(rider, event, {}, { idempotencyKey: 'once' });
  const [first, second] = await Promise.all([again(), again()]);
  assert.deepEqual(second, first);
  const details = { registrationId: first.registration.id };
  await assert.rejects(holdPlace(rider, event), { code: 'already_registered', details });
  await refused(
    holdPlace(rider, event, { shirtSize: 'L' }, { idempotencyKey: 'once' }),
    'idempotency_key_reused',
  );
  assert.equal((await categoryFor(rider, event)).placesLeft, 99);
});

test('registration runs from the moment it opens until just before it closes', async () => {
  const opensAt = server.clock.now() + HOUR_MS;
  const event = await createRace(server, { registrationOpensAt: toIso(opensAt), feeIdr: 0 });
  const [early, punctual, late] = await Promise.all([server.rider(), server.rider(), server.rider()]);
  server.clock.set(opensAt - 1);
  await refused(holdPlace(early, event), 'registration_not_open');
  server.clock.set(opensAt);
  await holdPlace(early, event);
  server.clock.set(Date.parse(event.registrationClosesAt) - 1);
  const { registration } = await holdPlace(punctual, event);
  const edited = await punctual.updateRegistration({ id: registration.id, shirtSize: 'XL' });
  assert.deepEqual([edited.shirtSize, edited.emergencyPhone], ['XL', '+6281234567890']);
  server.clock.advance(1);
  await refused(holdPlace(late, event), 'registration_closed');
  await refused(punctual.updateRegistration({ id: registration.id, shirtSize: 'S' }), 'registration_closed');
});

test('a changed fee is asked again, and a hold keeps the fee that was shown', async () => {
  const [event, first, second] = [await createRace(server), await server.rider(), await server.rider()];
  const hold = await holdPlace(first, event, { expectedFeeIdr: 150_000 });
  await (
    await server.admin()
  ).updateEvent({ id: event.id, categories: [{ ...event.categories[0], feeIdr: 200_000 }] });
  await assert.rejects(holdPlace(second, event, { expectedFeeIdr: 150_000 }), {
    code: 'price_changed',
    details: { priceIdr: 200_000 },
  });
  await server.webhook(hold.payment);
  assert.equal((await first.cancelRegistration(hold.registration)).refundedIdr, 150_000);
});

test('what the organiser asks is required and remembered, and nothing else is kept', async () => {
  const event = await createRace(server, {
    startsAt: '2100-03-01T05:00',
    endsAt: '2100-03-01T10:00',
    asks: ['bibName'],
    minAge: 17,
    waiverText: 'At my own risk.',
  });
  const rider = await server.rider();
  assert.deepEqual(await rider.getRunnerDetails(), { details: null });
  const fieldsOf = (details) => holdPlace(rider, event, details).catch((error) => error.fields);
  assert.deepEqual(await fieldsOf({}), {
    bibName: 'required',
    birthDate: 'required',
    waiverAccepted: 'waiver',
  });
  const details = { bibName: 'SAMPLE', birthDate: '2083-03-01', bloodType: 'O', waiverAccepted: true };
  assert.deepEqual(await fieldsOf({ ...details, birthDate: '2083-03-02' }), { birthDate: 'too_young' });
  assert.deepEqual(await fieldsOf({ ...details, emergencyPhone: '0812 3456' }), { emergencyPhone: 'phone' });
  assert.deepEqual(await fieldsOf({ ...details, categoryCode: '5K' }), { categoryCode: 'unknown_category' });

  const { registration } = await holdPlace(rider, event, details);
  assert.equal(registration.waiverAcceptedAt, toIso(server.clock.now()));
  await assert.rejects(rider.updateRegistration({ id: registration.id, bibName: '' }), {
    fields: { bibName: 'required' },
  });
  await holdPlace(rider, await createRace(server), { shirtSize: 'S' });
  assert.deepEqual((await rider.getRunnerDetails()).details, {
    ...RUNNER_DETAILS,
    runnerName: 'Sample Rider',
    shirtSize: 'S',
    emergencyPhone: '+6281234567890',
    bibName: 'SAMPLE',
    birthDate: '2083-03-01',
    gender: null,
    bloodType: null,
  });
});

test("cancelling refunds by the event's terms, once, and not after the start", async () => {
  const refundUntil = server.clock.now() + DAY_MS;
  const event = await createRace(server, {
    feeIdr: 99_999,
    refundPercent: 75,
    refundUntil: toIso(refundUntil),
  });
  const [inTime, late, tooLate] = await enterRunners(server, event, 3);
  assert.equal(inTime.entry.refundIdr, 74_999);

  server.clock.set(refundUntil - 1);
  await inTime.cancelRegistration({ id: inTime.entry.id, expectedRefundIdr: 74_999 });
  await refused(inTime.cancelRegistration(inTime.entry), 'entry_cancelled');
  assert.equal((await inTime.getPayment({ id: inTime.entry.paymentId })).refundedIdr, 74_999);

  server.clock.set(refundUntil);
  await refused(late.cancelRegistration({ id: late.entry.id, expectedRefundIdr: 74_999 }), 'refund_changed');
  assert.equal((await late.cancelRegistration(late.entry)).refundedIdr, 0);
  await refused(late.cancelRegistration(tooLate.entry), 'not_found');

  server.clock.set(event.startsAt);
  assert.equal((await tooLate.getRegistration(tooLate.entry)).canCancel, false);
  await refused(tooLate.cancelRegistration(tooLate.entry), 'race_started');
});

test('a cancellation needs no body', async () => {
  const [{ entry, session }] = await enterRunners(server, await createRace(server), 1);
  const response = await fetch(`${server.url}/registrations/${entry.id}/cancel`, {
    method: 'POST',
    headers: { authorization: `Bearer ${session.accessToken}`, 'idempotency-key': 'bare' },
  });
  assert.equal((await response.json()).status, 'cancelled');
});
