import { button, field, openApp, question } from '../support/app.js';

// The browser itself logs any reply that is a refusal.
const REFUSAL_LOG = 'Failed to load resource: the server responded with a status of 403 (Forbidden)';

/**
 * How to see each screen of a signed-in rider, by its name in the navigation tables: the `params` of its
 * link, and something that it `shows` once it holds the scene's data.
 */
export const ridersVisits = (scene, words) => ({
  Home: { shows: 'Sample name' },
  Profile: { shows: 'rider@example.test' },
  EditProfile: { shows: 'Jogja' },
  Password: { shows: words.account.password.newHint },
  Inbox: { shows: 'Sample Garden' },

  Pass: { shows: 'Rp' },
  TopUp: { shows: 'Rp' },
  MoveMoney: { shows: 'Rp' },
  Checkout: { params: { paymentId: scene.unpaid.id }, shows: /Rp50.000/ },
  BuyTicket: { shows: 'Rp' },
  MyTickets: { shows: scene.ticket.name },
  Ticket: { params: { ticketId: scene.ticket.id }, shows: scene.ticket.name },
  PassHelp: { shows: 'Trans Jogja' },
  Statement: { shows: 'Rp' },
  Payments: { shows: /Rp50.000/ },
  Payment: { params: { paymentId: scene.payment.id }, shows: /Rp200.000/ },
  Refunds: { shows: /Rp10.000/ },
  Refund: { params: { refundId: scene.refund.id }, shows: /Rp10.000/ },
  RefundWay: { params: { refundId: scene.refund.id }, shows: /Rp10.000/ },
  Withdraw: { shows: 'Rp' },
  Routes: { shows: scene.route.name },
  Route: { params: { networkCode: 'jogja_bus', routeId: scene.route.id }, shows: scene.route.name },

  Scan: { shows: words.boarding.code.open },
  Proof: { params: { rideId: scene.ride.id }, shows: scene.ride.routeCode },
  Trips: { shows: 'Rp' },
  Trip: { params: { tripId: scene.trip.id }, shows: 'Sample answer' },
  ReportProblem: { params: { tripId: scene.ride.id }, shows: scene.ride.routeCode },
  Points: { shows: /\+10/ },

  Events: { shows: scene.sampleEvent.name },
  Event: { params: { eventId: scene.sampleEvent.id }, shows: 'Alun-alun Utara' },
  Announcements: { params: { eventId: scene.sampleEvent.id }, shows: 'Arrive by bus' },
  Register: { params: { eventId: scene.sampleEvent.id }, shows: 'Half marathon' },
  Leaderboard: { params: { eventId: scene.openRace.id }, shows: 'Sample name' },
  MyEvents: { shows: scene.entry.bib },
  Entry: { params: { registrationId: scene.entry.id }, shows: 'Sample emergency' },
  EditEntry: { params: { registrationId: scene.entry.id }, shows: 'XL' },

  Explore: { shows: 'Borobudur' },
  ExploreMap: { shows: 'Prambanan' },
  Attraction: { params: { attractionId: scene.samplePlace.id }, shows: 'Hindu temple' },
  BookVisit: {
    params: { attractionId: scene.samplePlace.id, offerId: scene.samplePlace.offers[0].id },
    shows: scene.samplePlace.name,
  },
  Booking: { params: { bookingId: scene.booking.id }, shows: 'Sample Garden' },

  Feed: { shows: 'A quiet morning' },
  Compose: { shows: words.community.photos.add },
  Post: { params: { postId: scene.post.id }, shows: 'Well run' },
  FindPeople: { shows: 'Sample Stranger' },
  Person: { params: { userId: scene.friend.id }, shows: 'A quiet morning' },
  Follows: { params: { userId: scene.rider.id, side: 'followers' }, shows: 'Sample Friend' },
  Blocked: { shows: 'Sample Pest' },

  Recorder: { shows: words.runs.recorder.title },
  Runs: { shows: 'Sample private run' },
  Run: { params: { runId: scene.runs.public.id }, shows: 'Sample public run' },
  Connections: { shows: 'GPX' },

  Rewards: { shows: 'Sample Cap' },
  Reward: { params: { rewardId: scene.reward.id }, shows: 'Sample Cap' },
  Shipping: { params: { rewardId: scene.reward.id }, shows: 'Sample Cap' },
  Redemptions: { shows: 'Sample Voucher' },
  Redemption: { params: { redemptionId: scene.redemption.id }, shows: 'Sample address' },
  Achievements: { shows: 'First Ride' },

  Settings: { shows: 'Bahasa Indonesia' },
  Alerts: { shows: words.settings.alerts.about },
  Phones: { shows: 'Sample phone' },
  DeleteAccount: { shows: 'Rp' },
});

/** The screens around signing in and out, which no link leads to. Each is entered from the one before. */
export function doorwayVisits({ page, server, words }) {
  const press = (label) => button(page, label).click();

  async function askForCode(identifier) {
    await field(page, words.account.signIn.identifier).fill(identifier);
    await press(words.account.signIn.sendCode);
  }

  async function askAsSuspended() {
    const { id, identifier } = await server.rider({ balances: { bali_bus: 20_000 } });
    await (await server.admin()).suspendRider({ userId: id, reason: 'Sample reason' });
    server.clock.advance(60_000);
    await askForCode(identifier);
  }

  async function signUp() {
    await press(words.common.close);
    await press(words.account.welcome.start);
    await askForCode(`new-${server.clock.now()}@example.test`);
    await press(words.account.code.useDemo);
  }

  async function deleteAnAccount() {
    await openApp(page, await server.rider({ balances: { jogja_bus: 50_000 } }), 'settings/delete');
    await press(words.settings.deletion.title);
    await button(question(page), words.settings.deletion.confirm).click();
  }

  async function showClaim() {
    await press(words.common.done);
    await press(words.settings.claim.show);
  }

  return {
    Welcome: { enter: () => page.goto('/app/'), shows: words.account.welcome.pass },
    SignIn: { enter: () => press(words.account.welcome.start), shows: words.account.signIn.title },
    Code: { enter: askAsSuspended, shows: words.account.code.title },
    Suspended: {
      enter: () => press(words.account.code.useDemo),
      shows: 'Sample reason',
      logs: [REFUSAL_LOG],
    },
    FirstProfile: { enter: signUp, shows: words.account.firstProfile.title },
    Deleted: { enter: deleteAnAccount, shows: words.settings.deleted.title },
    Claims: { enter: showClaim, shows: /Rp50.000/ },
  };
}

/** Follows a link as the browser's own buttons would, without loading the page again. */
export const followLink = (page, path) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
