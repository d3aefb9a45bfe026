export const takeCash = (cashier, rider, amountIdr) =>
  cashier.takeCashTopUp({ userId: rider.id, networkCode: 'jogja_bus', amountIdr });

/** The `{claimCode, amountIdr}` of a rider who has just topped up and deleted their account. */
export const claimOf = async (server, amountIdr) =>
  (await (await server.rider({ balances: { jogja_bus: amountIdr } })).deleteMe()).refund;

export async function closeOwnShift(cashier, count) {
  const { shift } = await cashier.getDrawer();
  return cashier.closeShift({ id: shift.id, ...count });
}

/** `ok`, or the refusal's code. */
export const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code,
  );
