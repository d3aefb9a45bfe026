export const rewardsFields = {
  postcode: 'Enter the 5 digits of the postcode.',
  more_than_stock: 'That is more than is left in stock.',
  more_than_networks: 'There are not that many networks.',
};

export const rewardsRefusals = {
  insufficient_points: 'You do not have enough points for this.',
  out_of_stock: 'This reward is out of stock.',
  reward_withdrawn: 'This reward is no longer offered.',
  redemption_cancelled: 'This redemption has been cancelled.',
  redemption_fulfilled: 'This reward has already been issued or shipped.',
  reward_has_no_codes: 'Merchandise is shipped, so it takes no codes.',
  bad_codes: 'These codes cannot be read.',
  too_many_badges: 'There can be 100 badges at most. Edit one that is hidden instead.',
};
