import { publishReward } from '../../apps/server/test/support/rewards.js';
import { expect, test } from '../support/fixtures.js';
import { open, row, signIn } from './support.js';

test('the audit log says what was done to whom, and a suspended rider’s claim is listed', async ({
  page,
  server,
}) => {
  const admin = await server.admin();
  const { id } = await server.operator('staff');
  await admin.updateOperator({ id, password: 'sample new password' });
  await admin.updateOperator({ id, disabled: true });
  await admin.changeStock({ id: (await publishReward(server)).id, change: 5 });
  const rider = await server.rider({ balances: { bali_bus: 20_000 } });
  const post = await rider.createPost({ type: 'diary', text: 'Sample words' });
  await admin.removePost({ id: post.id, ground: 'spam' });
  await admin.suspendRider({ userId: rider.id, reason: 'Sample reason' });

  await signIn(page, { path: 'audit' });
  await expect(row(page, 'Reset password')).toContainText('Sample staff');
  await expect(row(page, 'Disable operator')).toContainText('Sample staff');
  await expect(row(page, 'Change stock')).toContainText('Sample Cap');
  await expect(row(page, 'Remove post')).toContainText(/Sample Rider.*spam/);
  await open(page, 'refund-claims');
  await expect(row(page, 'Suspended account')).toContainText(/Rp20,000.*Owed/);
});
