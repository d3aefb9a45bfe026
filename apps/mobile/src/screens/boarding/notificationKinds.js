const target = ({ tripId }) => ['Trip', { tripId }];

export const boardingKinds = {
  ride_owed: { icon: 'alert-circle-outline', tone: 'bad', words: 'boarding.inbox.owed', target },
  owed_ride_paid: { icon: 'checkmark-circle-outline', tone: 'good', words: 'boarding.inbox.paid', target },
  trip_refunded: {
    icon: 'arrow-undo-outline',
    tone: 'info',
    words: ({ amountIdr }) => (amountIdr > 0 ? 'boarding.inbox.refunded' : 'boarding.inbox.cancelled'),
    target,
  },
  problem_answered: { icon: 'chatbubble-outline', tone: 'info', words: 'boarding.inbox.answered', target },
};
