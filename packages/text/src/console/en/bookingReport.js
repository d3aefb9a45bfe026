export default {
  booked: 'Booked',
  admitted: 'Admitted',
  pointsSpent: 'Points spent',
  returned: 'Returned',
  empty: 'Nothing was booked, cancelled or admitted in this period.',
  afterRefunds: 'After {{refunded}} of refunds',
  afterReturned: 'After {{returnedPoints}} returned',
  peopleAdmitted: 'People admitted',
  bookedInPeriod: '{{peopleBooked}} booked in this period',
  byAttraction: 'By attraction',
  figuresByAttraction: 'Figures by attraction',
  bookingsReport: 'Bookings report',
  intro:
    "People, money and points for each attraction. A sale, a refund and an entry each count on the day that they happened, on the attraction's clock.",
};
