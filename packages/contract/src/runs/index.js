export * from './endpoints.js';
export * from './schemas.js';

export const runsRefusals = {
  run_too_short: 422,
  run_too_long: 422,
  too_many_runs: 429,
  bad_run_file: 422,
  run_file_untimed: 422,
  run_file_not_one_run: 422,
  run_file_packed: 422,
  run_file_too_fast: 422,
  run_file_in_future: 422,
  run_has_no_route: 409,
  run_not_eligible: 409,
  not_linked: 409,
};
