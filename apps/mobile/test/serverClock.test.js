import { HOUR_MS, SECOND_MS } from '@bus-ticket-running/rules';
import { createServerClock } from '../src/services/server/serverClock';

const NOON = Date.parse('2031-03-01T12:00:00+07:00');

function createPhone(wallMs) {
  const phone = { wallMs, tickMs: 0, stored: null };
  phone.wait = (ms) => Object.assign(phone, { wallMs: phone.wallMs + ms, tickMs: phone.tickMs + ms });
  phone.startApp = () => {
    phone.tickMs = 0;
    const clock = createServerClock({
      phoneMs: () => phone.wallMs,
      monotonicMs: () => phone.tickMs,
      save: (state) => (phone.stored = state),
    });
    if (phone.stored) clock.restore(phone.stored);
    return clock;
  };
  return phone;
}

test.each([-5 * HOUR_MS, 0, 5 * HOUR_MS])(
  "a phone that is %d ms off keeps the server's time, also after a restart",
  (offMs) => {
    const phone = createPhone(NOON + offMs);
    const clock = phone.startApp();
    clock.now();
    clock.sync(NOON);
    phone.wait(HOUR_MS);
    expect(clock.now()).toBe(NOON + HOUR_MS);

    phone.wait(HOUR_MS);
    expect(phone.startApp().now()).toBe(NOON + 2 * HOUR_MS);
  },
);

test('time passes while the phone sleeps and its monotonic timer stands still', () => {
  const phone = createPhone(NOON);
  const clock = phone.startApp();
  clock.sync(NOON);
  phone.wallMs += HOUR_MS;
  expect(clock.now()).toBe(NOON + HOUR_MS);
});

test('setting the phone back neither turns the time back nor stops it, and setting it right adds nothing', () => {
  const phone = createPhone(NOON);
  const clock = phone.startApp();
  clock.sync(NOON);
  phone.wallMs -= 2 * HOUR_MS;
  phone.wait(HOUR_MS);
  expect(clock.now()).toBe(NOON + HOUR_MS);

  const restarted = phone.startApp();
  expect(restarted.now()).toBe(NOON + HOUR_MS);
  phone.wallMs += 2 * HOUR_MS;
  expect(restarted.now()).toBe(NOON + HOUR_MS);
});

test('a slow reply makes the clock wait, not run backwards', () => {
  const phone = createPhone(NOON);
  const clock = phone.startApp();
  clock.sync(NOON);
  clock.sync(NOON - 10 * SECOND_MS);
  phone.wait(4 * SECOND_MS);
  expect(clock.now()).toBe(NOON);
  phone.wait(7 * SECOND_MS);
  expect(clock.now()).toBe(NOON + SECOND_MS);
});

test('the server corrects a clock that was set far ahead', () => {
  const phone = createPhone(NOON);
  const clock = phone.startApp();
  clock.sync(NOON);
  phone.wallMs += 1000 * HOUR_MS;
  clock.now();
  clock.sync(NOON);
  expect(clock.now()).toBe(NOON);
  expect(phone.startApp().now()).toBe(NOON);
});
