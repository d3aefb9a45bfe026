export default {
  owedRides: 'Owed rides',
  intro:
    "Rides made with no signal that the balance could not cover on arrival. The rider's next top-up pays them, and until then they cannot board offline.",
  empty: 'Every ride is paid for.',
};
