import { createRace, holdPlace } from '../../apps/server/test/support/events.js';
import { button, openApp, shown } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('a number from a country that gets no SMS is offered e-mail', async ({ page, server }) => {
  server.settings.smsCountries = ['ID'];
  await page.goto('/app/');
  await button(page, 'Get started').click();
  await page.getByRole('textbox').fill('+44 7400 123456');
  await button(page, 'Send code').click();
  await expect(shown(page, 'We do not send SMS to that country. Use your e-mail address.')).toBeVisible();
  await page.getByRole('textbox').fill('visitor@example.test');
  await button(page, 'Send code').click();
  await expect(shown(page, /visitor@example\.test/)).toBeVisible();
});

test("an event's page says why a second account of one mailbox cannot enter", async ({ page, server }) => {
  const event = await createRace(server);
  await holdPlace(await server.rider({ identifier: 'one@example.test' }), event);
  await openApp(page, await server.rider({ identifier: 'one+2@example.test' }), `events/${event.id}`);
  await expect(shown(page, 'Another account with your mailbox has entered or is waiting.')).toBeVisible();
  await expect(button(page, 'Register')).toBeDisabled();
});
