import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on what axe rates serious or critical in the page as it stands. */
export async function expectAccessible(page) {
  // Text that is still fading in would be measured at the wrong contrast.
  await page.evaluate(() => {
    const ending = document
      .getAnimations()
      .filter((motion) => motion.effect.getTiming().iterations !== Infinity);
    return Promise.allSettled(ending.map((motion) => motion.finished));
  });
  const { violations } = await new AxeBuilder({ page })
    // Otherwise it opens a second page and loads itself there too, for the sake of other origins' frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(serious, `axe on ${page.url()}`).toEqual([]);
}
