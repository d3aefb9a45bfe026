import { publishAttraction } from '../../apps/server/test/support/attractions.js';
import { publishReward } from '../../apps/server/test/support/rewards.js';
import { expect, test } from '../support/fixtures.js';
import { confirm, dialog, fill, finish, open, press, row, signIn } from './support.js';

test('a point or a comma groups thousands in points, stock and places', async ({ page, server }) => {
  const admin = await server.admin();
  const { id } = await publishReward(server);
  await signIn(page, { path: `rewards/${id}` });
  await press(page, 'Edit');
  await fill(page, { 'Cost, in points': '4.000' });
  await finish(page, 'Save');
  expect((await admin.getManagedReward({ id })).costPoints).toBe(4000);
  await press(page, 'Change stock');
  await fill(page, { 'Units to add': '1,500' });
  await confirm(page, 'adds 1,500 units', 'Change stock');

  const garden = await publishAttraction(server);
  await open(page, `attractions/${garden.id}`);
  await press(row(page, 'Entry'), 'Edit');
  await fill(page, { 'Price in points': '2.000', 'People a day': '1.5' });
  await press(dialog(page), 'Save');
  await expect(dialog(page)).toContainText('Enter a whole number');
  await fill(page, { 'People a day': '1.000' });
  await finish(page, 'Save');
  const { offers } = await admin.getAnyAttraction({ id: garden.id });
  expect(offers).toMatchObject([{ pricePoints: 2000, dailyQuota: 1000 }]);
});
