import { dateIn } from '../../support/attractions.js';
import { buy } from '../../support/suite.js';
import { byId, nextMonth, reason, reportSpan, theOwner } from '../inputs.js';
import {
  ADMIN,
  ALONE,
  CASHIERS,
  CASHIERS_AND_FINANCE,
  FINANCE,
  outcomes,
  OWNER,
  SIGNED_IN,
} from '../outcomes.js';

const money = { networkCode: 'jogja_bus', amountIdr: 10_000 };
const newProduct = () => ({
  networkCode: 'bali_bus',
  name: 'Sample ticket',
  type: 'day',
  priceIdr: 9000,
  validHours: 24,
});
const aProduct = ({ admin }) => admin.createFareProduct(newProduct());
const aPrice = async (scene) => ({
  id: (await aProduct(scene)).id,
  priceIdr: 9500,
  startsOn: nextMonth(scene.server),
});
const aTicket = async ({ owner }) => (await buy(owner, 'jogja_bus', 'single')).ticket;
const aPendingPayment = async ({ owner }) => (await owner.startTopUp(money)).payment;
const thePayment = ({ made }) => made.payment;

async function aTicketOnAnotherPhone({ server, owner }) {
  const otherPhone = await server.rider({ identifier: owner.identifier, balances: { jogja_bus: 20_000 } });
  const { ticket } = await buy(otherPhone, 'jogja_bus', 'day');
  await otherPhone.scan({ qr: (await server.validators('jogja_bus'))[0].qr });
  return ticket;
}

export const passRows = {
  getIntentStatus: [SIGNED_IN, () => ({ key: 'sample' })],
  withdrawIntent: [SIGNED_IN, () => ({ key: 'sample' })],
  listPayments: [SIGNED_IN],
  getPayment: [OWNER, byId(thePayment)],
  abandonPayment: [OWNER, byId(aPendingPayment)],
  // No sign-in stands in for the provider's signature.
  receivePaymentNotice: [
    outcomes('bad_signature', { anonymous: 'bad_signature' }),
    async (scene) => ({ ...(await aPendingPayment(scene)), status: 'paid' }),
  ],
  listAllPayments: [FINANCE],
  getAnyPayment: [FINANCE, byId(thePayment)],
  refundTopUp: [ADMIN, byId(thePayment, { amountIdr: 100, reason })],

  getPass: [SIGNED_IN],
  startTopUp: [SIGNED_IN, () => money],
  // It is the caller's own balance that moves, and only the owner has one.
  moveMoney: [
    outcomes('insufficient_balance', { owner: 'ok' }),
    () => ({ fromNetworkCode: 'jogja_bus', toNetworkCode: 'bali_bus', amountIdr: 1000 }),
  ],
  listStatement: [SIGNED_IN],
  summariseStatement: [SIGNED_IN, ({ server }) => ({ month: dateIn(server, 0).slice(0, 7) })],
  listFareProducts: [SIGNED_IN],
  buyTicket: [
    SIGNED_IN,
    async (scene) => ({
      fareProductId: (await aProduct(scene)).id,
      expectedPriceIdr: 9000,
      paidWith: 'checkout',
    }),
  ],
  listTickets: [SIGNED_IN],
  getTicket: [OWNER, byId(({ made }) => made.ticket)],
  refundTicket: [OWNER, byId(aTicket)],
  moveTicket: [OWNER, byId(aTicketOnAnotherPhone), ALONE],

  findRider: [CASHIERS_AND_FINANCE, ({ owner }) => ({ identifier: owner.identifier })],
  getRider: [CASHIERS_AND_FINANCE, theOwner()],
  listRiderStatement: [FINANCE, theOwner()],
  listRiderTickets: [CASHIERS_AND_FINANCE, theOwner()],
  refundRiderTicket: [ADMIN, byId(aTicket, { reason })],
  checkCashTopUp: [CASHIERS, theOwner(money)],
  takeCashTopUp: [CASHIERS, theOwner(money)],
  adjustBalance: [ADMIN, theOwner({ ...money, direction: 'credit', reason })],
  grantConcession: [CASHIERS, theOwner({ kind: 'senior', lastDate: '2199-01-01' })],
  endConcession: [CASHIERS, theOwner()],

  listAllFareProducts: [ADMIN],
  getFareProduct: [ADMIN, byId(aProduct)],
  createFareProduct: [ADMIN, newProduct],
  updateFareProduct: [ADMIN, byId(aProduct, { onSale: false })],
  schedulePrice: [ADMIN, aPrice],
  cancelPrice: [
    ADMIN,
    async (scene) => {
      const { id, prices } = await scene.admin.schedulePrice(await aPrice(scene));
      return { id, priceId: prices.find((price) => price.priceIdr === 9500).id };
    },
  ],
  getFinanceReport: [FINANCE, reportSpan],
  exportFinanceReport: [FINANCE, reportSpan],
  getTakings: [FINANCE, reportSpan],
  exportTakings: [FINANCE, reportSpan],
};
