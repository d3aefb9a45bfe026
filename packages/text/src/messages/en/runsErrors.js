export const runsFields = {
  too_many_fixes: 'A run can have at most 100,000 fixes.',
  points_or_packed: 'Send either points or packed.',
  packed_damaged: 'These are not packed fixes.',
};

export const runsRefusals = {
  run_too_short: 'A run needs at least 100 m and 60 seconds of movement.',
  run_too_long: 'A run can last at most 48 hours and have at most 100,000 GPS points.',
  too_many_runs: 'You have saved as many runs as one day allows. Try this one again tomorrow.',
  bad_run_file: 'No GPS track can be read from this file. Export the run as GPX or TCX and try again.',
  run_file_untimed:
    'This file has a route, but its times are missing or cannot be read. Export the recorded activity, not a planned route.',
  run_file_not_one_run: 'This file holds several activities, or another sport. Export one run on its own.',
  run_not_eligible: 'This run cannot count for that event.',
  not_linked: 'Link a fitness platform in Connections first.',
};
