export const runsFields = {
  too_many_fixes: 'A run can have at most 100,000 fixes.',
  points_or_packed: 'Send either points or packed.',
  packed_damaged: 'These are not packed fixes.',
};

export const runsRefusals = {
  run_too_short: 'A run needs at least 100 m and 60 seconds of movement.',
  run_too_long: 'A run can last at most 48 hours and have at most 100,000 GPS points.',
  too_many_runs: 'You have saved as many runs as one day allows. Try this one again tomorrow.',
  bad_run_file:
    'No run can be read from this file: it is damaged, or has no route or distance. Export the run again as FIT, GPX or TCX.',
  run_file_untimed:
    'This file is a planned route, or its times are missing or cannot be read. Export the recorded activity.',
  run_file_not_one_run: 'This file holds several activities, or another sport. Export one run on its own.',
  run_file_packed: 'This is a ZIP or GZ archive. Unpack it, and choose the FIT, GPX or TCX file inside.',
  run_file_too_fast:
    'Part of this is faster than the world record, as on a bicycle or in a car. If it is a run, trim that part and export it again.',
  run_file_in_future:
    "This file is dated in the future. Correct the run's date or time zone and export it again.",
  run_has_no_route: 'This run has no route, so it cannot be exported or synced.',
  run_not_eligible: 'This run cannot count for that event.',
  not_linked: 'Link a fitness platform in Connections first.',
};
