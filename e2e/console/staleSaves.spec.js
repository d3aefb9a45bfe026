import { publishAttraction } from '../../apps/server/test/support/attractions.js';
import { publishReward } from '../../apps/server/test/support/rewards.js';
import { expect, test } from '../support/fixtures.js';
import { dialog, fill, finish, open, press, signIn } from './support.js';

test('an older form is refused, keeps what was typed, and then saves both changes', async ({
  page,
  server,
}) => {
  const admin = await server.admin();
  const { id } = await publishReward(server);
  await signIn(page, { path: `rewards/${id}` });
  await press(page, 'Edit');
  await fill(page, { Name: 'Sample Hat' });
  await admin.updateReward({ id, costPoints: 250 });
  await press(dialog(page), 'Save');
  await expect(dialog(page)).toContainText(/Someone else changed this.*Cost points: 250/);
  await expect(dialog(page).getByLabel('Cost, in points')).toHaveValue('250');
  expect(await admin.getManagedReward({ id })).toMatchObject({ name: 'Sample Cap', costPoints: 250 });
  await finish(page, 'Save');
  expect(await admin.getManagedReward({ id })).toMatchObject({ name: 'Sample Hat', costPoints: 250 });

  const garden = await publishAttraction(server);
  await open(page, `attractions/${garden.id}`);
  await press(page, 'Edit details');
  await fill(page, { Name: 'Sample Orchard' });
  await admin.updateOffer({ id: garden.offer.id, dailyQuota: 20 });
  await finish(page, 'Save');
  expect((await admin.getAnyAttraction({ id: garden.id })).name).toBe('Sample Orchard');
});

test('a concession granted at another desk is not overwritten', async ({ page, server }) => {
  const rider = await server.rider();
  await signIn(page, { path: `riders/${rider.id}` });
  await press(page, 'Grant concession');
  await dialog(page).locator('[name=lastDate]').fill('2100-01-01');
  await (await server.admin()).grantConcession({ userId: rider.id, kind: 'senior', lastDate: '2101-01-01' });
  await press(dialog(page), 'Grant concession');
  await expect(dialog(page)).toContainText('Close this to see their change.');
  await finish(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Change concession' })).toBeVisible();
  expect((await rider.getPass()).concession.kind).toBe('senior');
});
