import { DAY_MS } from '@bus-ticket-running/rules';
import { shown, signInWithCode } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { confirm, fill, figure, finish, open, press, row, signIn } from './support.js';

test('a suspended rider reads why, and staff pay their balance out once', async ({
  page,
  server,
  openDevice,
}) => {
  const rider = await server.rider({ balances: { jogja_bus: 30_000 } });
  // A payout of money that has just come in would wait for finance.
  server.clock.advance(3 * DAY_MS);
  const reason = 'Abuse in <b>comments</b>';
  await signIn(page, { path: `riders/${rider.id}` });
  await press(page, 'Suspend');
  await fill(page, { Reason: reason });
  await confirm(page, reason, 'Suspend');
  await expect(page.getByText(/Suspended since/)).toContainText(reason);

  const phone = (await openDevice()).page;
  await signInWithCode(phone, rider.identifier);
  await expect(shown(phone, reason)).toBeVisible();
  const claimCode = await shown(phone, /^\w{4}-\w{4}-\w{4}$/).innerText();

  const counter = (await openDevice()).page;
  await signIn(counter, { as: (await server.operator('staff')).credentials, path: 'refund-claims' });
  await counter.getByLabel('Claim code').fill(claimCode.toLowerCase());
  await press(counter, 'Find claim');
  await expect(figure(counter, 'To pay out')).toContainText('Rp30,000');
  await expectAccessible(counter);
  await press(counter, 'Pay out');
  await finish(counter, 'Record payout');
  await expect(counter.getByText('Recorded. Hand over Rp30,000 now.')).toBeVisible();
  await press(counter, 'Find claim');
  await expect(counter.getByText(/Do not pay\. Sample staff paid out Rp30,000/)).toBeVisible();

  await open(page, 'refund-claims');
  await expect(row(page, 'Suspended account')).toContainText('Sample staff');
  await open(page, 'suspensions');
  await press(row(page, 'Sample Rider'), 'Lift suspension');
  await finish(page, 'Lift suspension');
  await expect(page.getByText(/Nobody is suspended/)).toBeVisible();
});
