import assert from 'node:assert/strict';
import { messages } from '@bus-ticket-running/text';
import { setTourScene } from '../tour/scene.js';
import { fillPath, readScreenPaths } from '../tour/screenTables.js';
import { ridersVisits } from '../tour/visits.js';
import { askForCode, signIn, testOnPhones } from './support.js';

const PATHS = readScreenPaths();
const words = messages.en;

/** The screens around signing in and out, which no link leads to. Each is entered from the one before. */
function doorwayVisits({ phone, server }) {
  const newcomer = 'newcomer@example.test';

  async function askAsSuspended() {
    const { id, identifier } = await server.rider();
    await (await server.admin()).suspendRider({ userId: id, reason: 'Sample reason' });
    server.clock.advance(60_000);
    await askForCode(phone, identifier);
  }

  async function signUp() {
    await phone.press(words.common.close);
    await signIn({ phone, server }, newcomer);
  }

  async function deleteTheAccount() {
    await phone.type('Name', 'Sample Newcomer');
    await phone.press('Jogja');
    await phone.press('Continue');
    await phone.see('Rp0');
    server.clock.advance(60_000);
    await server.rider({ identifier: newcomer, balances: { jogja_bus: 50_000 } });
    phone.followLink(PATHS.DeleteAccount);
    await phone.see('Rp50,000');
    await phone.press(words.settings.deletion.title);
    await phone.press(words.settings.deletion.confirm);
  }

  async function showClaim() {
    await phone.press(words.common.done);
    await phone.press(words.settings.claim.show);
  }

  return {
    Welcome: { enter: () => phone.launch(), shows: words.account.welcome.pass },
    SignIn: { enter: () => phone.press(words.account.welcome.start), shows: words.account.signIn.title },
    Code: { enter: askAsSuspended, shows: words.account.code.title },
    Suspended: { enter: () => phone.press(words.account.code.useDemo), shows: 'Sample reason' },
    FirstProfile: { enter: signUp, shows: words.account.firstProfile.title },
    Deleted: { enter: deleteTheAccount, shows: words.settings.deleted.title },
    Claims: { enter: showClaim, shows: 'Rp50,000' },
  };
}

testOnPhones('every screen opens with its data', async ({ phone, server }) => {
  const scene = await setTourScene(server);
  const doorways = doorwayVisits({ phone, server });
  const visits = ridersVisits(scene, words);
  assert.deepEqual(Object.keys({ ...doorways, ...visits }).sort(), Object.keys(PATHS).sort());

  async function inspect(name, shows) {
    await phone.until(
      `${name} to show ${shows}`,
      () => phone.shows(shows) && !phone.shows(words.common.loading),
    );
    assert.equal(phone.shows(words.common.loadFailed), undefined, name);
  }

  for (const [name, { enter, shows }] of Object.entries(doorways)) {
    await enter();
    await inspect(name, shows);
  }
  // A proof shows only on the phone that scanned, so this becomes that phone.
  phone.device.secrets.set('bus-ticket-running.session', { password: JSON.stringify(scene.rider.session) });
  phone.launch();
  for (const [name, { params, shows }] of Object.entries(visits)) {
    if (name !== 'Home') await phone.leaveFor(fillPath(PATHS[name], params));
    await inspect(name, shows);
  }
});
