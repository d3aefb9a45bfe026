import assert from 'node:assert/strict';
import { test } from 'node:test';
import { levelOf } from '../src/index.js';

test('level n needs 500·n·(n+1)/2 XP, and everyone has level 1', () => {
  const levelAt = { 0: 1, 499: 1, 500: 1, 1499: 1, 1500: 2, 2999: 2, 3000: 3, 4999: 3, 5000: 4, 27_500: 10 };
  for (const [xp, level] of Object.entries(levelAt)) assert.equal(levelOf(Number(xp)).level, level, xp);
});

test("a level's bar runs from its own XP to the next one's", () => {
  assert.deepEqual(levelOf(10), { level: 1, levelStartXp: 0, nextLevelXp: 1500 });
  assert.deepEqual(levelOf(1500), { level: 2, levelStartXp: 1500, nextLevelXp: 3000 });
});
