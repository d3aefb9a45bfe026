export const exploreFields = {
  time_of_day: 'Enter a time such as 16:30.',
  offer_price_needed: 'Give a price in rupiah, in points or both.',
  not_sold_this_way: 'This ticket cannot be paid for that way.',
  no_checkout_for_visits: 'Online payment is not available here, so visits are booked with points.',
  too_many_attraction_photos: 'An attraction can have 8 photos at most.',
  closure_in_past: 'Choose today or a later date.',
  fixed_by_bookings: 'This cannot change once visits have been booked.',
};

export const exploreRefusals = {
  visit_too_far: 'A visit can be booked at most 90 days ahead.',
  closed_that_day: 'It is closed on that date. Choose another.',
  last_entry_passed: "Today's last entry has passed. Choose another date.",
  sold_out: 'Not enough places are left on that date.',
  booking_unpaid: 'This booking has not been paid for.',
  other_attraction: 'This booking is for another attraction.',
  booking_used: 'This booking has already been used.',
  booking_cancelled: 'This booking has been cancelled.',
  visit_not_today: 'This booking is for a later date.',
  visit_over: 'The date of this booking has passed.',
  attraction_has_bookings: 'Visits have been booked here. Withdraw it instead.',
  too_many_attractions: 'There can be 1,000 attractions at most.',
  too_many_offers: 'An attraction can have 12 offers at most. Change one that is off sale.',
};
