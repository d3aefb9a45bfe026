import { dateIn } from '../../apps/server/test/support/attractions.js';
import { feedFile, tripFiles } from '../../apps/server/test/support/gtfs.js';
import { button, choice, openApp, shown } from '../support/app.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';

async function openRoutes(page, rider) {
  await openApp(page, rider, 'pass');
  await button(page, 'Routes').click();
  await choice(page, 'Jogja').click();
}

test('a student sees their own fare on the routes, beside the full one', async ({ page, server }) => {
  const [admin, rider] = [await server.admin(), await server.rider()];
  await admin.grantConcession({ userId: rider.id, kind: 'student', lastDate: dateIn(server, 30) });
  await openRoutes(page, rider);
  await expect(button(page, /^1A/)).toContainText('Rp60');
  await button(page, /^1A/).click();
  await expect(shown(page, 'Rp60 a ride for you · full fare Rp3,500')).toBeVisible();
});

test("a stop on a route's branch is found, and opens that branch", async ({ page, server }) => {
  const names = ['Market', 'School', 'Clinic', 'Temple', 'Airport'];
  const stops = names.map((name, index) => `${name[0]},${name},-7.7${index},110.3${index % 2}`);
  const file = feedFile({
    'routes.txt': 'route_id,route_short_name\nr,S1',
    'stops.txt': ['stop_id,stop_name,stop_lat,stop_lon', ...stops].join('\n'),
    ...tripFiles('r M S C A', 'r M S T A', 'r A S M', 'r M S'),
  });
  await (await server.admin()).importGtfs({ code: 'jogja_bus', file });
  await openRoutes(page, await server.rider());
  await expect(button(page, /^S1/)).toContainText('Rp3,500');
  await page.getByRole('searchbox').fill('temple');
  await button(page, /^S1.*Stops at Temple/).click();
  await expect(choice(page, 'To Airport via Temple')).toBeChecked();
  await expect(button(page, 'Clinic')).toHaveCount(0);
  await expectAccessible(page);
  await choice(page, 'To Airport via Clinic').click();
  await expect(button(page, 'Clinic')).toBeVisible();
});
