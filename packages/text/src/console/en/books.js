export default {
  check: 'Check',
  holds: 'Holds',
  broken: 'Broken',
  atFault: 'Records at fault (the first 20)',
  theBooksBalance: 'The books balance',
  unbalanced: 'The books do not balance',
  allChecksHold: 'All {{checks}} hold.',
  unbalancedHelp: 'An adjustment will not mend this. Give the records below to whoever runs the server.',
  checks: 'Checks',
  booksCheck: 'Books check',
  intro: 'Adds up every ledger, payment, ticket and quota again, as they stand now.',
  checkAgain: 'Check again',
};
