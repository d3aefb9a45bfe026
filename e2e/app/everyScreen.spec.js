import { messages } from '@bus-ticket-running/text';
import { openApp, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { findFlaws } from '../tour/flaws.js';
import { enlargeText } from '../tour/largeText.js';
import { setTourScene } from '../tour/scene.js';
import { fillPath, readScreenPaths } from '../tour/screenTables.js';
import { doorwayVisits, followLink, ridersVisits } from '../tour/visits.js';

const PATHS = readScreenPaths();
// Each language in the phone that is hardest on it. Axe goes by roles and colours, which the two share.
const PHONES = [
  { language: 'en', fontScale: 1, runsAxe: true },
  { language: 'id', fontScale: 2, runsAxe: false },
];

for (const { language, fontScale, runsAxe } of PHONES) {
  test.describe(`in ${language}, 320 wide, with text at ${fontScale * 100}%`, () => {
    test.use({ locale: language, viewport: { width: 320, height: 640 } });

    test('every screen opens with its data, and without a flaw', async ({ page, context, server }) => {
      test.slow();
      const words = messages[language];
      const scene = await setTourScene(server);
      const doorways = doorwayVisits({ page, server, words });
      const visits = ridersVisits(scene, words);
      expect(Object.keys({ ...doorways, ...visits }).sort()).toEqual(Object.keys(PATHS).sort());

      const consoleErrors = [];
      page.on('console', (line) => line.type() === 'error' && consoleErrors.push(line.text()));
      await enlargeText(context, fontScale);

      async function inspect(name, { params, shows, logs = [] }) {
        await expect(page).toHaveURL(new RegExp(`/app/?${fillPath(PATHS[name], params)}$`));
        await expect.soft(shown(page, new RegExp(shows)).first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: words.common.loading })).toHaveCount(0);
        await expect(shown(page, words.common.loadFailed)).toHaveCount(0);
        expect.soft(await findFlaws(page, language), name).toEqual([]);
        expect.soft(consoleErrors.splice(0), `the console on ${name}`).toEqual(logs);
        if (runsAxe) await expect.soft(expectAccessible(page)).resolves.toBeUndefined();
      }

      for (const [name, visit] of Object.entries(doorways)) {
        await test.step(name, () => visit.enter().then(() => inspect(name, visit)));
      }
      await openApp(page, scene.rider);
      for (const [name, visit] of Object.entries(visits)) {
        await test.step(name, async () => {
          if (name !== 'Home') await followLink(page, fillPath(PATHS[name], visit.params));
          await inspect(name, visit);
        });
      }
    });
  });
}
