import {
  namedRider,
  report,
  riders,
  uploadPicture,
  write,
} from '../../apps/server/test/support/community.js';
import { inboxOf } from '../../apps/server/test/support/suite.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { confirm, fill, finish, press, signIn } from './support.js';

const MARKUP = '=1+1 <b>bold</b> <img src=x> 🚌';

test('an admin restores one hidden post, removes another, and suspends an author', async ({
  page,
  server,
}) => {
  const [author, readers] = [await namedRider(server, '<i>Sample</i> Writer'), await riders(server, 3)];
  await report(await write(author, MARKUP), readers);
  await report(await write(author, 'Buy now', { mediaUrls: [await uploadPicture(author)] }), readers);
  await report(await write(author, 'Rude'), readers.slice(0, 1), 'abuse');
  const posts = page.getByRole('article');

  await signIn(page, { path: 'moderation' });
  await expect(posts).toContainText([MARKUP, 'Buy now']);
  await expect(posts.first()).toContainText(/<i>Sample<\/i> Writer.*3 × Spam or scam/);
  await expectAccessible(page);
  await press(posts.first(), 'Restore');
  await finish(page, 'Restore');
  await expect(posts).toContainText(['Buy now']);
  await expect(posts).toHaveCount(1);
  await press(posts, 'Remove');
  await confirm(page, 'A moderator removed it as spam or a scam.', 'Remove');
  await expect(page.getByText('No hidden post is waiting for review.')).toBeVisible();
  expect(await inboxOf(author)).toEqual(['post_hidden', 'post_hidden', 'post_restored', 'post_removed']);

  await press(page, 'Still showing');
  await press(posts, 'Suspend');
  await fill(page, { Reason: 'Repeated abuse' });
  await confirm(page, 'their posts are hidden', 'Suspend');
  await expect(posts).toContainText('Suspended');
  await expect(readers[0].getProfile({ id: author.id })).rejects.toMatchObject({ code: 'not_found' });
});
