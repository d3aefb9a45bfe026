import { HOUR_MS, MINUTE_MS } from '@bus-ticket-running/rules';
import { createRace, enterRace, enterRunners, holdPlace } from '../../apps/server/test/support/events.js';
import { button, choice, field, openApp, question, shown } from '../support/app.js';
import { bib, category, fillDetails, goToCheckout, payForBib, steps } from '../support/events.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const entriesOf = async (rider) => (await rider.listRegistrations()).items;

test('a paid registration is confirmed with a BIB of its category, after a checkout that was left', async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  const event = await createRace(server);
  await openApp(page, rider, `events/${event.id}`);
  await button(page, 'Register').click();
  await fillDetails(page);
  await goToCheckout(page);
  await expect(shown(page, 'Rp150,000 pending')).toBeVisible();
  expect(await entriesOf(rider)).toMatchObject([{ status: 'pending_payment', bib: null }]);

  await button(page, 'Back').click();
  await expect(category(page, '10K')).toContainText('Your category');
  await button(page, 'Finish my registration').click();
  await expect(shown(page, /^Your place is held for 2\d:\d\d$/)).toBeVisible();
  await button(page, 'Resume payment').click();
  await payForBib(page);

  await expect(bib(page)).toHaveText('10K-0001');
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await expectAccessible(page);
  expect(await entriesOf(rider)).toMatchObject([{ status: 'confirmed', bib: '10K-0001', shirtSize: 'L' }]);
});

test("the organiser's questions are checked, can be edited, and are remembered", async ({ page, server }) => {
  server.clock.set('2059-03-10T09:00:00+07:00');
  const asking = {
    feeIdr: 0,
    asks: ['bibName', 'gender', 'bloodType'],
    minAge: 17,
    waiverText: 'At my own risk.',
  };
  const [event, nextEvent] = [await createRace(server, asking), await createRace(server, asking)];
  await openApp(page, await server.rider(), `events/${event.id}/register`);

  await field(page, 'Date of birth').pressSequentially('21032042');
  await button(page, 'Register for free').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose one.',
    'Fill this in.',
    'You will be under the minimum age on race day.',
    'Choose one.',
    'Choose one.',
    'Fill this in.',
    /./,
    'Accept the waiver to enter.',
  ]);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(question(page), 'Keep editing').click();

  await fillDetails(page);
  await field(page, 'Name on the BIB').fill('Speedy');
  await field(page, 'Date of birth').fill('20/3/2042');
  await choice(page, 'Female').click();
  await choice(page, 'AB').click();
  await page.getByRole('checkbox').click();
  await field(page, 'Emergency contact phone').fill('0812345');
  await button(page, 'Register for free').click();
  await expect(page.getByRole('alert')).toHaveText(/^Check the number/);
  await field(page, 'Emergency contact phone').fill('0812-3456-7890');
  await button(page, 'Register for free').click();
  await expect(bib(page)).toHaveText('10K-0001');

  await button(page, 'Edit details').click();
  await field(page, 'Name on the BIB').fill('Steady');
  await button(page, 'Save').click();
  await expect(shown(page, 'Steady')).toHaveCount(2);

  await page.goto(`/app/events/${nextEvent.id}/register`);
  await expect(field(page, 'Name on the BIB')).toHaveValue('Steady');
  await expect(field(page, 'Date of birth')).toHaveValue('20/03/2042');
  await expect(choice(page, 'L')).toBeChecked();
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('a fee that changes behind the question is asked again', async ({ page, server }) => {
  const rider = await server.rider();
  const event = await createRace(server);
  await openApp(page, rider, `events/${event.id}/register`);
  await fillDetails(page);
  await button(page, 'Continue · Rp150,000').click();
  await expect(question(page)).toContainText('Rp150,000');
  const categories = [{ code: '10K', distanceM: 10_000, feeIdr: 175_000, quota: 100 }];
  await (await server.admin()).updateEvent({ id: event.id, categories });
  await button(question(page), 'Go to checkout').click();

  await expect(page.getByRole('alert')).toContainText(/price/i);
  await expect(button(page, 'Continue · Rp175,000')).toBeEnabled();
  expect(await entriesOf(rider)).toEqual([]);
});

test('a runner who loses the last place mid-form waits, is offered a freed one, and takes it', async ({
  page,
  server,
}) => {
  const event = await createRace(server, { quota: 1, offerHours: 2 });
  await openApp(page, await server.rider(), `events/${event.id}`);
  await button(page, 'Register').click();
  await fillDetails(page);
  const [quicker] = await enterRunners(server, event, 1);
  await expect(page.getByRole('alert')).toContainText('10K is full');
  await expect(field(page, 'Emergency contact name')).toHaveValue('Sample Contact');
  await button(page, 'Join the waiting list').click();
  await expect(shown(page, 'We tell you in your inbox when your turn comes.')).toBeVisible();
  await button(page, 'Back').click();
  await button(question(page), 'Discard').click();
  await expect(shown(page, 'Number 1 on the waiting list')).toBeVisible();

  await quicker.cancelRegistration({ id: quicker.entry.id });
  await expect(shown(page, /^A place is yours for 1:5\d:\d\d$/)).toBeVisible();
  await expect(category(page, '10K')).toContainText('Held for you');
  await expectAccessible(page);
  await button(page, 'Take the place').click();
  await fillDetails(page);
  await goToCheckout(page);
  await payForBib(page);
  await expect(bib(page)).toHaveText('10K-0002');
});

test('the line moves up live, and an offer that runs out is withdrawn', async ({ page, server }) => {
  const event = await createRace(server, { quota: 1, offerHours: 1 });
  const [holder] = await enterRunners(server, event, 1);
  const [first, rider] = [await server.rider(), await server.rider()];
  for (const each of [first, rider]) await each.joinWaitingList({ id: event.id, categoryCode: '10K' });
  await openApp(page, rider, `events/${event.id}`);
  await expect(shown(page, 'Number 2 on the waiting list')).toBeVisible();

  await holder.cancelRegistration({ id: holder.entry.id });
  await expect(shown(page, 'Number 1 on the waiting list')).toBeVisible();
  await page.goto('/app/my-events');
  await first.leaveWaitingList({ id: event.id });
  await expect(button(page, 'Take the place')).toBeVisible();

  server.clock.advance(HOUR_MS);
  await server.sweep();
  await expect(shown(page, 'No events yet')).toBeVisible();
  await button(page, /^Inbox/).click();
  await expect(button(page, /^Your offer ran out/)).toBeVisible();
});

test('a hold that is not paid in time says that its place was released', async ({ page, server }) => {
  const rider = await server.rider();
  const { registration } = await holdPlace(rider, await createRace(server));
  await openApp(page, rider, `my-events/${registration.id}`);
  await expect(button(page, 'Resume payment')).toBeVisible();

  server.clock.advance(31 * MINUTE_MS);
  await server.sweep();
  await expect(shown(page, 'This entry was not paid, so its place was released.')).toBeVisible();
  await button(page, /Sample Test Race/).click();
  await expect(button(page, 'Register')).toBeEnabled();
});

test('cancelling shows the refund first, and takes the QR away', async ({ page, server }) => {
  const rider = await server.rider();
  const entry = await enterRace(server, rider, await createRace(server, { refundPercent: 80 }));
  await openApp(page, rider, 'my-events');
  await button(page, /Sample Test Race.*10K-0001/).click();
  await button(page, 'Cancel entry').click();
  await expect(question(page)).toContainText(/You paid\s*Rp150,000\s*You get back\s*Rp120,000/);
  await button(question(page), 'Yes, cancel entry').click();

  await expect(shown(page, /you get Rp120,000 back/)).toBeVisible();
  await expect(steps(page).last()).toContainText('Cancelled');
  await expect(page.getByRole('img', { name: 'QR code of your BIB' })).toBeHidden();
  expect(await rider.getPayment({ id: entry.paymentId })).toMatchObject({ refundedIdr: 120_000 });
});

test('a refund that lapses behind the question cancels nothing', async ({ page, server }) => {
  server.clock.set('2059-03-10T09:00:00+07:00');
  const rider = await server.rider();
  const entry = await enterRace(server, rider, await createRace(server, { refundUntil: '2059-03-10T09:05' }));
  await openApp(page, rider, `my-events/${entry.id}`);
  await button(page, 'Cancel entry').click();
  await expect(question(page)).toContainText(/You get back\s*Rp150,000/);
  server.clock.set('2059-03-10T09:05:00+07:00');
  await button(question(page), 'Yes, cancel entry').click();

  await expect(page.getByRole('alert')).toContainText('The refund has changed.');
  expect(await rider.getRegistration(entry)).toMatchObject({ status: 'confirmed' });
});
