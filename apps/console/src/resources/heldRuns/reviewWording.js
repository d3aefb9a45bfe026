export const REVIEWS = {
  held: { name: 'Waiting', tone: 'warn', empty: 'No run is waiting for review.' },
  approved: { name: 'Counted', tone: 'good', empty: 'No held run has been counted.' },
  rejected: { name: 'Not counted', tone: 'bad', empty: 'No held run has been turned down.' },
};
