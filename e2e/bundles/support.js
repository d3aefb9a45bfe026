import { test } from 'node:test';
import { startTestServer } from '../../apps/server/test/support/server.js';
import { readBuild } from './host/build.js';
import { createPhone } from './host/phone.js';

const builds = await Promise.all(['android', 'ios'].map(readBuild));

/** The test runner would end at a rejection, and hide the fault that led to it. */
function hearRejections(listener) {
  const others = process.listeners('unhandledRejection');
  process.removeAllListeners('unhandledRejection').on('unhandledRejection', listener);
  return () => {
    process.off('unhandledRejection', listener);
    for (const other of others) process.on('unhandledRejection', other);
  };
}

/** Runs `journey({ phone, server })` on each platform, with a new phone and a real server of its own. */
export function testOnPhones(name, journey) {
  for (const build of builds) {
    test(`${build.platform}: ${name}`, async () => {
      const server = await startTestServer();
      const phone = createPhone(build, server.url);
      const stopHearing = hearRejections((error) => phone.device.report(error?.stack ?? error));
      try {
        await journey({ phone, server });
        phone.expectNoFault();
      } finally {
        phone.kill();
        await Promise.allSettled(phone.device.requests);
        await server.close();
        stopHearing();
      }
    });
  }
}

export async function askForCode(phone, identifier) {
  await phone.type('Phone number or e-mail', identifier);
  await phone.press('Send code');
}

/** Signs in from Welcome. The clock moves past the wait between two codes for one address. */
export async function signIn({ phone, server }, identifier) {
  server.clock.advance(60_000);
  await phone.press('Get started');
  await askForCode(phone, identifier);
  await phone.press('Use this code');
}

/** Starts the app, and signs in as a rider from `server.rider()` as far as Home. */
export async function openAs(world, rider) {
  world.phone.launch();
  await signIn(world, rider.identifier);
  await world.phone.see('Scan to Board');
}

export async function payAtCheckout(phone) {
  await phone.press('Go to checkout');
  await phone.submitPage({ status: 'paid' });
}
