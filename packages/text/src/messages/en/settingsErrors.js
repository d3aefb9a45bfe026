export const settingsFields = {
  claim_code: 'A claim code has 12 letters and digits.',
  account_number: 'Enter 6 to 20 digits, or an IBAN.',
};

export const settingsRefusals = {
  account_suspended: 'This account is suspended.',
  account_deleted: 'That account has been deleted.',
  operator_account: "An operator's account cannot be deleted or suspended. An admin can disable it.",
  code_needed: 'This account holds money. Confirm that it is yours with a new code first.',
  claim_paid: 'This refund has already been paid out.',
  claim_changed: 'The amount of this refund has changed. Look it up again.',
};
