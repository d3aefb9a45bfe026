export default {
  reportFor: 'Report for {{date}}',
  boardings: 'Boardings',
  seeLabel: 'See {{label}}',
  see: 'See',
  intro: "Each network's day so far, on its own clock.",
  problemsToAnswer: 'Problems to answer',
  ridesStillOwed: 'Rides still owed',
};
