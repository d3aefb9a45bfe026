import { existsSync, readFileSync } from 'node:fs';
import { FEED, tripFiles, zipOf } from '../../apps/server/test/support/gtfs.js';
import { button, choice, openApp, shown } from '../support/app.js';
import { ride } from '../support/boarding.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { dialog, fill, finish, PHONE, press, row, signIn } from './support.js';

const REAL_FEEDS = new URL('../../../shared/data/gtfs/', import.meta.url);
const flatFare = (price) => ({ 'fare_attributes.txt': `fare_id,price,currency_type\nf,${price},IDR` });
const BUILT_FEEDS = {
  'trans-jogja': {
    'routes.txt': 'route_id,route_short_name,route_long_name\nr,S1,Sample Loop\nq,1A,Sample Renamed',
    'stops.txt':
      'stop_id,stop_name,stop_lat,stop_lon\na,Sample North,-7.78,110.36\nb,Sample South,-7.80,110.36',
    ...tripFiles('r a b', 'q b a'),
    ...flatFare(3600),
  },
  'trans-metro-dewata': {
    'routes.txt': 'route_id,route_short_name\nr,S1\nq,S2',
    'stops.txt': `${FEED['stops.txt']}u1,Terminal Ubung,-8.635,115.206\nu2,Terminal Ubung,-8.635,115.206`,
    ...tripFiles('r a u1', 'q u2 b c'),
    ...flatFare(5000),
  },
};

// Each network's route to ride, its fare, and what that leaves of Rp20,000.
const JOURNEYS = {
  'built feeds': {
    zipNamed: (name) => zipOf(BUILT_FEEDS[name]),
    rides: { Jogja: ['S1', 'Rp3,600', 'Rp16,400'], Bali: ['S1', 'Rp5,000', 'Rp15,000'] },
    interchange: /^Terminal Ubung\s*Change for .*S2/,
  },
  'real feeds': {
    isAbsent: !existsSync(REAL_FEEDS),
    zipNamed: (name) => readFileSync(new URL(`${name}.zip`, REAL_FEEDS)),
    rides: { Jogja: ['1A', 'Rp3,500', 'Rp16,500'], Bali: ['K2B', 'Rp4,400', 'Rp15,600'] },
    interchange: /^Terminal Ubung\s*Change for .*K3B, K4B/,
  },
};
const NETWORKS = { Jogja: 'jogja_bus', Bali: 'bali_bus' };

async function preview(page, buffer) {
  await page
    .getByLabel('Choose a GTFS .zip')
    .setInputFiles({ name: 'feed.zip', mimeType: 'application/zip', buffer });
  await press(dialog(page), 'Preview');
}

for (const [name, { isAbsent, zipNamed, rides, interchange }] of Object.entries(JOURNEYS)) {
  test(`${name} are previewed, imported, ridden at the fare shown, and undone`, async ({
    page,
    server,
    openDevice,
  }) => {
    test.skip(Boolean(isAbsent), 'the folder of real feeds is absent');
    const admin = await server.admin();
    const codes = Object.values(NETWORKS);
    for (const networkCode of codes) await admin.scheduleFare({ networkCode, fareIdr: 3000 });
    const guides = () => Promise.all(codes.map((code) => admin.getRouteGuide({ code })));
    const before = await guides();
    await signIn(page, { path: 'networks' });
    const cards = {
      'trans-jogja': page.getByRole('region', { name: 'Trans Jogja' }),
      'trans-metro-dewata': page.getByRole('region', { name: 'Trans Metro Dewata' }),
    };

    await press(cards['trans-metro-dewata'], 'Import GTFS');
    await preview(page, zipNamed('trans-jogja'));
    await expect(dialog(page)).toContainText('more than 100 km from the middle of Bali');
    await expect(button(dialog(page), 'Import anyway')).toBeVisible();
    await expectAccessible(page);
    await finish(page, 'Cancel');
    expect(await guides()).toEqual(before);

    for (const [feed, card] of Object.entries(cards)) {
      await press(card, 'Import GTFS');
      await preview(page, zipNamed(feed));
      await expect(button(dialog(page), /^Fares \d+ (added|changed)/)).toBeVisible();
      await expect(button(dialog(page), /^Stops \d+ added/)).toBeVisible();
      await finish(page, 'Import');
    }

    const phone = await openDevice(PHONE);
    const rider = await server.rider({ balances: { jogja_bus: 20_000, bali_bus: 20_000 } });
    async function openRoute(network, routeCode) {
      await openApp(phone.page, rider, 'pass');
      await button(phone.page, 'Routes').click();
      await choice(phone.page, network).click();
      await button(phone.page, new RegExp(`^${routeCode}`)).click();
    }
    for (const [network, [routeCode, fare, left]] of Object.entries(rides)) {
      await openRoute(network, routeCode);
      await expect(shown(phone.page, new RegExp(`${fare} a ride`))).toBeVisible();
      if (network === 'Bali') await expect(button(phone.page, interchange)).toBeVisible();
      const bus = (await server.validators(NETWORKS[network])).find((each) => each.routeCode === routeCode);
      await phone.page.goto('/app/');
      await ride(phone, bus, [fare, left]);
    }

    for (const card of Object.values(cards)) {
      await press(card, 'Undo import');
      await expect(button(dialog(page), /^Stops .*\d+ dropped/)).toBeVisible();
      await finish(page, 'Undo import');
      await expect(button(card, 'Undo import')).toHaveCount(0);
    }
    expect(await guides()).toEqual(before);
    await openRoute('Jogja', '1A');
    await expect(shown(phone.page, /Rp3,000 a ride/)).toBeVisible();
  });
}

test('a broken feed names its file and line; a good one can replace the other routes', async ({ page }) => {
  const feed = BUILT_FEEDS['trans-jogja'];
  await signIn(page, { path: 'routes' });
  await press(page, 'Import GTFS');
  await press(dialog(page), 'Preview');
  await expect(dialog(page)).toContainText('Choose a file.');
  await preview(page, zipOf({ ...feed, ...tripFiles('r a nowhere') }));
  await expect(dialog(page).getByRole('alert')).toContainText(/stop_times\.txt.*line 3/);
  await expectAccessible(page);

  await fill(page, { 'Suspend routes that are not in the feed': true });
  await preview(page, zipOf(feed));
  await expect(dialog(page)).toContainText(/Standard fare\s*Rp3,500 becomes Rp3,600/);
  await press(dialog(page), 'Routes 1 added, 1 changed, 19 dropped');
  await expect(shown(page, /becomes "Sample Renamed"/)).toBeVisible();
  await finish(page, 'Import');
  await expect(shown(page, 'Feed imported, with 1 new validator to print')).toBeVisible();
  await expect(row(page, 'Sample Renamed')).toContainText('Rp3,600');
  await expect(row(page, /^1B/)).toContainText('Suspended');
});
