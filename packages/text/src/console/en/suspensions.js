export default {
  suspensions: 'Suspensions',
  intro:
    'These riders cannot sign in. When they try, they read the reason and get a claim code for their balance.',
  suspendedRiders: 'Suspended riders',
  empty: 'Nobody is suspended. To suspend a rider, open their page under Riders.',
};
