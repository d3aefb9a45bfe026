import { riders } from '../../apps/server/test/support/community.js';
import { createRace, enterRace } from '../../apps/server/test/support/events.js';
import { useEveryFeature } from '../../apps/server/test/support/everyFeature.js';
import { open, signIn } from '../console/support.js';
import { button, openApp } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

// Short enough for the name on a BIB.
const words = (label) => `=1<u>🏃</u>&amp; ${label}`;

async function expectAsText(scope, labels) {
  for (const label of labels) await expect(scope.locator('body')).toContainText(words(label).trim());
  await expect(scope.locator('u')).toHaveCount(0);
}

test('markup, emoji and a leading = stay text in the app, its PDFs and the console', async ({
  page,
  server,
  openDevice,
}) => {
  const [rider, friend, foe] = await riders(server, 3);
  const made = await useEveryFeature(server, { rider, friend, foe, words });
  const { paymentId } = await enterRace(server, rider, await createRace(server, { name: words('race') }));
  await friend.reportPost({ id: made.post.id, reason: 'spam' });

  await openApp(page, rider);
  await expectAsText(page, ['name']);
  const screens = {
    [`posts/${made.post.id}`]: ['name', 'post', 'public run'],
    feed: ['journey'],
    inbox: ['race'],
    [`runs/${made.runs.private.id}`]: ['private run'],
    [`trips/${made.trip.id}`]: ['problem', 'answer'],
    [`redemptions/${made.redemption.id}`]: ['address'],
    'settings/phones': ['phone'],
    [`my-events/${made.entry.id}`]: ['emergency'],
  };
  for (const [path, labels] of Object.entries(screens)) {
    await page.goto(`/app/${path}`);
    await expectAsText(page, labels);
  }

  const printed = page.frameLocator('iframe[name=document]');
  await button(page, 'Print').click();
  await expectAsText(printed, ['name']);
  await page.goto(`/app/my-events/${made.openEntry.id}`);
  await button(page, 'Certificate').click();
  await expectAsText(printed, ['name']);
  await page.goto(`/app/payments/${paymentId}`);
  await button(page, 'Share PDF receipt').click();
  await expectAsText(printed, ['race']);

  const desk = (await openDevice({ viewport: { width: 1366, height: 900 }, isMobile: false })).page;
  await signIn(desk);
  const pages = {
    [`riders/${rider.id}`]: ['name', 'adjustment'],
    [`events/${made.event.id}/entrants/${made.entry.id}`]: ['name', 'emergency', 'proxy'],
    payments: ['race'],
    redemptions: ['address'],
    'moderation?status=reported': ['post'],
    audit: ['parcel refund', 'booking cancelled'],
  };
  for (const [path, labels] of Object.entries(pages)) {
    await open(desk, path);
    await expectAsText(desk, labels);
  }
});
