import { createRace, enterRace, enterRunners } from '../../apps/server/test/support/events.js';
import { answerCheckout, button, choice, field, openApp, shown } from '../support/app.js';
import { bib, fillDetails, goToCheckout, payForBib } from '../support/events.js';
import { expect, test } from '../support/fixtures.js';

test('an entry refunded in part says so after its event is cancelled too', async ({ page, server }) => {
  const [rider, event] = [await server.rider(), await createRace(server, { refundPercent: 80 })];
  const entry = await rider.cancelRegistration(await enterRace(server, rider, event));
  await (await server.admin()).cancelEvent({ id: event.id, message: 'Flooded course' });
  await openApp(page, rider, `my-events/${entry.id}`);
  await expect(shown(page, 'Flooded course')).toBeVisible();
  await expect(page.getByText(/in full|whole fee/)).toHaveCount(0);
  await expect(shown(page, /Of your Rp150,000 fee, you get Rp120,000 back/)).toBeVisible();
});

test("changes to a race in Lombok reach the inbox on the venue's clock", async ({ page, server }) => {
  server.clock.set('2059-03-10T09:00:00+08:00');
  const [admin, event] = [
    await server.admin(),
    await createRace(server, { city: 'other', timeZone: 'WITA' }),
  ];
  const [runner] = await enterRunners(server, event, 1);
  const { id } = event;
  await admin.updateEvent({
    id,
    venueName: 'Sample Beach',
    packFrom: '2059-03-19T09:00',
    packUntil: '2059-03-19T17:00',
  });
  await admin.postponeEvent({
    id,
    startsAt: '2059-03-27T09:00',
    fullRefundUntil: '2059-03-22T12:00',
    message: 'Storm.',
  });
  await openApp(page, runner, 'my-events');
  await button(page, /^Inbox/).click();
  await expect(
    button(page, /27 Mar 2059, 09:00 WITA.*whole fee until 22 Mar 2059, 12:00 WITA/),
  ).toBeVisible();
  await expect(button(page, /It is at Sample Beach/)).toBeVisible();
  await expect(button(page, /Collect from 19 Mar 2059, 09:00 WITA/)).toBeVisible();
});

test('a declined payment for an offered place can be tried again, under the name typed', async ({
  page,
  server,
}) => {
  const categories = ['10K', '5K'].map((code) => ({ code, distanceM: 5000, feeIdr: 150_000, quota: 1 }));
  const [rider, event] = [await server.rider(), await createRace(server, { categories })];
  const [holder] = await enterRunners(server, event, 1, { categoryCode: '5K' });
  for (const each of [rider, await server.rider()])
    await each.joinWaitingList({ id: event.id, categoryCode: '5K' });
  await holder.cancelRegistration(holder.entry);
  await openApp(page, rider, `events/${event.id}`);
  await button(page, 'Take the place').click();
  await choice(page, '10K · Rp150,000').click();
  await expect(shown(page, /you leave the waiting list for 5K/)).toBeVisible();
  await choice(page, '5K · Rp150,000').click();
  await field(page, 'Name in the results').fill('Sample Ayu Lestari');
  await fillDetails(page);
  await goToCheckout(page);
  await answerCheckout(page, 'Decline');

  await button(page, 'Try again').click();
  await goToCheckout(page);
  await payForBib(page);
  await expect(bib(page)).toHaveText('5K-0002');
  await expect(shown(page, 'Sample Ayu Lestari')).toHaveCount(2);
});
