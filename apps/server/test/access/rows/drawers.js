import { claimOf, outcomeOf, takeCash } from '../../support/drawers.js';
import { byId } from '../inputs.js';
import { CASHIERS, CASHIERS_AND_FINANCE, FINANCE } from '../outcomes.js';

async function anOpenShift({ server, cashier }) {
  await takeCash(cashier, await server.rider(), 10_000);
  return (await cashier.getDrawer()).shift;
}

const aClosedShift = async (scene) =>
  scene.cashier.closeShift({ id: (await anOpenShift(scene)).id, countedIdr: 0 });

async function aRequest({ server, cashier }) {
  await outcomeOf(cashier.payClaim(await claimOf(server, 600_000)));
  return (await cashier.listPayoutRequests({ status: 'waiting' })).items[0];
}

export const drawerRows = {
  getDrawer: [CASHIERS],
  listShifts: [CASHIERS_AND_FINANCE],
  closeShift: [{ ...CASHIERS_AND_FINANCE, staff: 'not_found' }, byId(anOpenShift, { countedIdr: 0 })],
  signOffShift: [FINANCE, byId(aClosedShift, { receivedIdr: 0, note: 'Sample note' })],
  listPayoutRequests: [CASHIERS_AND_FINANCE],
  decidePayout: [FINANCE, byId(aRequest, { status: 'approved' })],
};
