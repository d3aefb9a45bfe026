export const drawerRefusals = {
  own_pass: 'You cannot do this for your own pass. Ask a colleague.',
  own_cash: 'This cash is your own, so someone else in finance must decide.',
  drawer_full: 'Your drawer would be over its limit. Close your shift and have finance sign it off.',
  shift_open: 'This shift must be closed with a count first.',
  shift_closed: 'This shift is already closed.',
  shift_signed_off: 'This shift is already signed off.',
  approval_needed:
    'Do not pay yet. This payout is large or its money came in recently, so finance has been asked. Try again once they approve.',
  payout_declined: 'Do not pay. Finance has declined this cash payout.',
  payout_paid: 'This has already been paid out.',
};
