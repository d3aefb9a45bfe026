import sharp from 'sharp';
import {
  feedOf,
  namedRider,
  plainPicture,
  takeRide,
  write,
} from '../../apps/server/test/support/community.js';
import { recordRun } from '../../apps/server/test/support/runs.js';
import { button, choice, field, openApp, openTab, question, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true, locale: 'en-GB' };
const MARKUP = '=1+1 <b>bold</b> <img src=x> {{name}} 🚌';

const inFront = (page, testId) => page.getByTestId(testId).and(page.locator(':not([aria-hidden="true"] *)'));
const posts = (page) => inFront(page, 'post');
const draft = (page) => inFront(page, 'draft');
const sheet = (page) => page.getByRole('dialog');
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());

async function choosePhotos(page, label, buffers) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

test("A follows B, and B's diary entry appears at the top of A's feed, live", async ({
  page,
  server,
  openDevice,
}) => {
  const [reader, writer] = [await server.rider(), await namedRider(server, '<i>Sample</i> Writer')];
  await write(writer, 'An older post');
  await openApp(page, reader, 'feed');
  await expect(shown(page, 'Your feed is empty')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Follow <i>Sample</i> Writer').click();
  await expect(posts(page)).toHaveText([/An older post/]);

  const other = (await openDevice(PHONE)).page;
  await openApp(other, writer, 'feed');
  await button(other, 'New post').click();
  await choice(other, 'Diary').click();
  await button(other, 'Post').click();
  await expect(shown(other, /^Write something/)).toBeVisible();
  await field(other, 'Your story').fill(MARKUP);
  await button(other, 'Post').click();
  await expect(posts(page)).toContainText([MARKUP, 'An older post']);

  await button(posts(other).first(), 'Comments (0)').click();
  await button(posts(page).first(), 'Like (0)').click();
  await button(posts(page).first(), 'Comments (0)').click();
  await field(page, 'Write a comment').fill(MARKUP);
  await button(page, 'Send comment').click();
  await expect(inFront(other, 'comment')).toContainText([MARKUP]);
  await expect(button(other, 'Like (1)')).toBeVisible();

  await button(other, 'Post options').click();
  await button(other, 'Delete post').click();
  await button(question(other), 'Delete').click();
  await expect(posts(other)).toHaveText([/An older post/]);
  await expect(shown(page, 'This post is not available')).toBeVisible();
});

test('a private run is not offered, and a run made private leaves its post', async ({ page, server }) => {
  const rider = await server.rider();
  await recordRun(server, rider, { title: 'Secret loop', visibility: 'private' });
  const run = await recordRun(server, rider, { title: 'Open loop' });
  const trip = await takeRide(server, rider);
  await openApp(page, rider, 'compose');
  await button(page, 'Link a run').click();
  await expect(button(sheet(page), /loop/)).toHaveText([/Open loop/]);
  await button(sheet(page), /Open loop/).click();
  await button(page, 'Link a bus trip').click();
  await button(sheet(page), new RegExp(`^${trip.routeCode} · Jogja`)).click();
  await expectAccessible(page);
  await button(page, 'Post').click();
  await expect(posts(page)).toHaveText([/Open loop.*5\.00 km.*By bus in Jogja/]);

  await rider.updateRun({ id: run.id, visibility: 'private' });
  await expect(posts(page)).toHaveText([/^(?!.*Open loop).*By bus in Jogja/]);

  await page.goto(`/app/compose?runId=${run.id}`);
  await field(page, 'Your story').fill('Still proud');
  await button(page, 'Post').click();
  await expect(draft(page)).toContainText('A private run cannot be shared.');
  await button(draft(page), 'Edit').click();
  await button(page, 'Remove the run').click();
  await button(page, 'Post').click();
  await expect(posts(page)).toHaveText([/Still proud/, /By bus in Jogja/]);
  await expect(draft(page)).toHaveCount(0);
});

test('a failed post stays a draft through a restart, and posts once, without its GPS', async ({
  page,
  server,
}) => {
  const rider = await server.rider();
  const photo = await plainPicture('teal', 2000, 1000)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '7/1 48/1 0/1' } })
    .toBuffer();
  const small = await plainPicture().toBuffer();
  await openApp(page, rider, 'compose');
  await field(page, 'Your story').fill('Six views');
  await choosePhotos(page, 'Add photos', [photo, ...Array(6).fill(small)]);
  await expect(shown(page, 'Photos (6 of 6)')).toBeVisible();

  let uploads = 0;
  await page.route('**/media', (route) => ((uploads += 1) === 3 ? route.abort() : route.continue()));
  await button(page, 'Post').click();
  await expect(draft(page)).toContainText('Not posted yet');
  await page.reload();
  await expect(draft(page)).toContainText('Six views');
  await expectAccessible(page);

  // Now the post arrives, but neither its reply nor the feed comes back.
  await page.route(`${server.url}/feed`, (route) => route.abort());
  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(draft(page), 'Retry').click();
  await expect.poll(() => feedOf(rider)).toEqual(['Six views']);
  await button(draft(page), 'Retry').click();
  await expect(draft(page)).toHaveCount(0);

  const { items } = await rider.getFeed();
  expect([items.length, items[0].mediaUrls.length, uploads]).toEqual([1, 6, 7]);
  const { width, exif } = await sharp(await download(items[0].mediaUrls[0])).metadata();
  expect([width, exif]).toEqual([1600, undefined]);
});

test('scrolling neither skips nor repeats while new posts arrive', async ({ page, server }) => {
  const [reader, writer] = [await server.rider(), await server.rider()];
  await reader.follow({ id: writer.id });
  const oldTexts = Array.from({ length: 70 }, (_, index) => `Old ${index}.`);
  for (const text of oldTexts) await write(writer, text);
  await openApp(page, reader, 'feed');

  await shown(page, 'Old 60.').scrollIntoViewIfNeeded();
  await expect(shown(page, 'Old 69.')).not.toBeInViewport();
  const { y } = await shown(page, 'Old 60.').boundingBox();
  await write(writer, 'New 0.');
  await expect(button(page, 'New posts')).toBeVisible();
  expect((await shown(page, 'Old 60.').boundingBox()).y).toBe(y);

  const seen = [];
  let arrivals = 0;
  await expect(async () => {
    if (arrivals < 5) await write(writer, `New ${(arrivals += 1)}.`);
    const texts = await shown(page, /^(Old|New) \d+\.$/).allInnerTexts();
    expect(new Set(texts).size).toBe(texts.length);
    seen.push(...texts.filter((text) => !seen.includes(text)));
    await posts(page).last().scrollIntoViewIfNeeded();
    expect(seen.at(-1)).toBe('Old 0.');
  }).toPass({ intervals: [200] });
  expect(seen).toEqual(oldTexts.toReversed());

  await button(page, 'New posts').click();
  await expect(posts(page).first()).toContainText(`New ${arrivals}.`);
});

test('someone is found by name, reported, removed as a follower and blocked', async ({ page, server }) => {
  const [rider, pest] = [await server.rider(), await namedRider(server, 'Sample Loud')];
  await write(pest, 'Buy now');
  await recordRun(server, pest, { title: 'Open loop' });
  await pest.follow({ id: rider.id });
  await openApp(page, rider, 'feed');
  await button(page, 'Find people').click();
  await page.getByRole('searchbox').fill('lou');
  await page.getByRole('link', { name: /Sample Loud/ }).click();
  await expect(shown(page, 'Follows you')).toBeVisible();
  await expect(shown(page, pest.identifier)).toHaveCount(0);

  await button(page, 'Post options').click();
  await button(page, 'Report this post').click();
  await choice(page, 'Spam or scam').click();
  await button(page, 'Send report').click();
  await expect(shown(page, /^Thank you/)).toBeVisible();
  await openTab(page, 'Runs');
  await expect(shown(page, 'Open loop')).toBeVisible();

  await button(page, 'Profile options').click();
  await button(page, /^Remove Sample Loud/).click();
  await button(question(page), 'Remove').click();
  await expect(shown(page, 'Follows you')).toHaveCount(0);
  await button(page, 'Profile options').click();
  await button(page, 'Block Sample Loud').click();
  await button(question(page), 'Block').click();
  await expect(shown(page, 'You have blocked this person.')).toBeVisible();

  await page.goto('/app/profile/blocked');
  await button(page, 'Unblock').click();
  await button(question(page), 'Unblock').click();
  await expect(shown(page, 'You have blocked nobody')).toBeVisible();
});

test("one's own profile takes a picture, and leads to the rest of the account", async ({ page, server }) => {
  const rider = await server.rider();
  await openApp(page, rider, 'profile');
  await button(page, 'Edit profile').click();
  await choosePhotos(page, 'Add a photo', [Buffer.from('not a picture')]);
  await expect(shown(page, /could not be read/)).toBeVisible();
  await choosePhotos(page, 'Add a photo', [await plainPicture().toBuffer()]);
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.locator(`img[src="${(await rider.getMe()).avatarUrl}"]`).last()).toBeAttached();

  const paths = {
    'Run History': /runs/,
    Rewards: /rewards/,
    Achievements: /achievements/,
    Settings: /settings/,
  };
  for (const [name, path] of Object.entries(paths)) {
    await button(page, name).click();
    await expect(page).toHaveURL(path);
    await button(page, 'Back').click();
  }
});
