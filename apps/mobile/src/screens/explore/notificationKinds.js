const aboutBooking = {
  values: ({ visitDate }, format) => ({ day: format.day(visitDate) }),
  target: ({ bookingId }) => ['Booking', { bookingId }],
};

export const exploreKinds = {
  booking_confirmed: {
    ...aboutBooking,
    icon: 'compass-outline',
    tone: 'good',
    words: 'explore.inbox.confirmed',
  },
  booking_cancelled: {
    ...aboutBooking,
    icon: 'close-circle-outline',
    tone: 'bad',
    words: ({ isRefunded }) => (isRefunded ? 'explore.inbox.refunded' : 'explore.inbox.cancelled'),
  },
};
