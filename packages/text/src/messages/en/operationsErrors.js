export const operationsFields = {
  no_email_codes: 'Codes cannot be sent by e-mail here. Use your phone number.',
  no_phone_codes: 'Codes cannot be sent by SMS here. Use your e-mail address.',
  no_sms_to_country: 'We do not send SMS to that country. Use your e-mail address.',
  undeliverable: 'A code cannot be delivered there. Check it, or use another.',
  too_many_lines: 'A file holds 100,000 lines at most. Choose a shorter period.',
};

export const operationsRefusals = {
  no_checkout: 'Online payment is not available here. You can top up with cash at a counter.',
  code_not_sent: 'We could not send your code. Try again in a moment.',
  phone_codes_paused:
    'Too many codes are going out by SMS. Try again later, or sign in with e-mail or a password.',
  email_codes_paused:
    'Too many codes are going out by e-mail. Try again later, or sign in with a phone number or a password.',
  second_factor_needed: 'Admins sign in at the console, with a code from their authenticator app.',
  invitation_needed: 'Sign in at your invitation link. If it has expired, ask another admin for a new one.',
  second_factor_setup_needed: 'Admins must first set up an authenticator app, by signing in at the console.',
  wrong_second_factor: 'That code is wrong or was already used. Enter the next one.',
};
