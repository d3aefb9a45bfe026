import assert from 'node:assert/strict';
import { test } from 'node:test';
import { feedOf, riders, write } from '../support/community.js';
import { readAllPages, refused, startSuiteServer } from '../support/suite.js';

const server = await startSuiteServer();

test('A follows B, B posts a diary entry, and it is at the top of the feed', async () => {
  const [reader, writer, stranger] = await riders(server, 3);
  assert.deepEqual(await feedOf(reader), []);
  await write(writer, 'Before');
  await write(reader, 'Own');
  await reader.follow({ id: writer.id });
  await write(writer, 'After');
  await write(stranger, 'Not followed');
  assert.deepEqual(await feedOf(reader), ['After', 'Own', 'Before']);
  assert.deepEqual(await feedOf(writer), ['After', 'Before']);
});

test('pages of any size neither skip nor repeat while posts come and go', async () => {
  const [reader, ...writers] = await riders(server, 11);
  for (const { id } of writers) await reader.follow({ id });
  // Bursts by one writer, turns by many, and one who wrote only long ago.
  const turns = [5, 0, 0, 0, 0, 0, 0, 1, 2, 3, 4, 1, 2, 3, 4, 0, 1, 1, 1, 1, 2, 9, 8, 7, 6, 9, 0, 3];
  const posts = [];
  for (const turn of turns) posts.unshift(await write(writers[turn], 'Old'));

  for (const limit of [1, 2, 3, 5, 28, 100]) {
    const arrivals = [];
    const seen = await readAllPages(
      async (input) => {
        const page = await reader.getFeed(input);
        if (arrivals.length < 3) arrivals.push(await write(writers[0], 'New'));
        return page;
      },
      { limit },
    );
    assert.deepEqual(seen, posts, `limit ${limit}`);
    for (const { id } of arrivals) await writers[0].deletePost({ id });
  }

  const { nextCursor } = await reader.getFeed({ limit: 1 });
  await writers[3].deletePost({ id: posts[0].id });
  assert.deepEqual((await reader.getFeed({ cursor: nextCursor })).items, posts.slice(1));
  await refused(reader.getFeed({ cursor: Buffer.from('["x"]').toString('base64url') }), 'invalid_input');
});

test('a reader can keep their place, and is told that there is more above it', async () => {
  const reader = await server.rider();
  await write(reader, 'First');
  const from = (await write(reader, 'Second')).position;
  assert.equal((await reader.getFeed({ from })).hasNewer, false);
  await write(reader, 'Third');
  assert.deepEqual(await feedOf(reader, { from }), ['Second', 'First']);
  assert.equal((await reader.getFeed({ from })).hasNewer, true);
});
