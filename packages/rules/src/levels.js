export const POINTS_PER_RIDE = 10;
export const POINTS_PER_FINISH = 100;

const xpForLevel = (level) => (500 * level * (level + 1)) / 2;

/** The level that this much XP holds, and the XP at which its bar starts and ends. */
export function levelOf(xp) {
  let level = 1;
  while (xp >= xpForLevel(level + 1)) level += 1;
  return { level, levelStartXp: level === 1 ? 0 : xpForLevel(level), nextLevelXp: xpForLevel(level + 1) };
}
