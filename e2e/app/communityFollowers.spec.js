import { namedRider, write } from '../../apps/server/test/support/community.js';
import { recordRun } from '../../apps/server/test/support/runs.js';
import { button, openApp, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

test('likes and comments by others show on the cards of an open feed', async ({ page, server }) => {
  const [author, fan] = [await server.rider(), await server.rider()];
  const { id } = await write(author, 'Like me');
  const watching = new Promise((resolve) =>
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) => payload.includes(id) && resolve()),
    ),
  );
  await openApp(page, author, 'feed');
  await expect(button(page, 'Like (0)')).toBeVisible();
  await watching;

  await fan.like({ id });
  await fan.addComment({ id, text: 'Done' });
  await expect(button(page, 'Like (1)')).toBeVisible();
  await expect(button(page, 'Comments (1)')).toBeVisible();
});

test('a runner accepts one follower from their profile and another from the list', async ({
  page,
  server,
}) => {
  const owner = await server.rider();
  const fans = [await namedRider(server, 'Sample First'), await namedRider(server, 'Sample Second')];
  await recordRun(server, owner, { visibility: 'followers' });
  for (const fan of fans) await fan.follow({ id: owner.id });
  const runsSeen = () =>
    Promise.all(fans.map(async (fan) => (await fan.listUserRuns({ id: owner.id })).items.length));

  await openApp(page, owner, `people/${fans[0].id}`);
  await expect(shown(page, /^Sample First does not see your runs for followers/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept Sample First').click();
  await expect(button(page, 'Accept Sample First')).toBeHidden();
  expect(await runsSeen()).toEqual([1, 0]);

  await openApp(page, owner, `people/${owner.id}/followers`);
  await expect(button(page, 'Accept Sample Second')).toBeVisible();
  await button(page, 'Accept Sample Second').click();
  await expect(button(page, /^Accept /)).toHaveCount(0);
  expect(await runsSeen()).toEqual([1, 1]);
});
