import { communityFields } from './communityErrors.js';
import { eventFields } from './eventErrors.js';
import { exploreFields } from './exploreErrors.js';
import { operationsFields } from './operationsErrors.js';
import { rewardsFields } from './rewardsErrors.js';
import { runsFields } from './runsErrors.js';
import { settingsFields } from './settingsErrors.js';

export default {
  required: 'Fill this in.',
  choose: 'Choose one.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
  characters: 'This holds a character that cannot be saved.',
  number: 'Enter a whole number in the allowed range.',
  date: 'Enter a real date.',
  date_range: 'The last date must follow the first, by a year at most.',
  cursor: 'This cursor is not from this list.',
  color: 'Enter a colour such as #0072B2.',
  amount: 'Enter whole rupiah, such as 50,000.',
  amount_range: 'This amount is too small or too large.',
  top_up_range: 'Enter Rp10,000 to Rp1,000,000.',
  same_network: 'Choose the other network.',
  rides: 'A multi-ride ticket needs 2 rides or more.',
  above_full_fare: 'A concession cannot cost more than the standard fare.',
  unknown_route: 'This network has no such route.',
  identifier: 'Enter a phone number or an e-mail address.',
  email: 'Enter an e-mail address.',
  phone: 'Check the number. Outside Indonesia, start with + and the country code.',
  code: 'Enter the 6 digits.',
  short_code: 'Enter the 8 letters and digits printed under the QR.',
  password_short: 'Use 8 characters or more.',
  taken: 'This is already in use.',
  ...eventFields,
  ...runsFields,
  ...exploreFields,
  ...rewardsFields,
  ...communityFields,
  ...settingsFields,
  ...operationsFields,
};
