const target = ({ tripId }) => ['Trip', { tripId }];

export const boardingKinds = {
  ride_owed: { icon: 'alert-circle-outline', tone: 'bad', words: 'boarding.inbox.owed', target },
  owed_ride_paid: { icon: 'checkmark-circle-outline', tone: 'good', words: 'boarding.inbox.paid', target },
  trip_refunded: {
    icon: 'arrow-undo-outline',
    tone: 'info',
    words: ({ amountIdr, outcome = amountIdr > 0 ? 'refunded' : 'cancelled' }) => `boarding.inbox.${outcome}`,
    target,
  },
  ride_taken: {
    icon: 'ticket-outline',
    tone: 'accent',
    words: ({ basis }) => (basis === 'ticket' ? 'boarding.inbox.taken' : 'boarding.inbox.takenFree'),
    target,
  },
  problem_answered: { icon: 'chatbubble-outline', tone: 'info', words: 'boarding.inbox.answered', target },
};
