import { HOUR_MS, toIso } from '@bus-ticket-running/rules';
import { countAttempt } from '../../platform/counting/attempts.js';

const EXPORTS_ALLOWED = { limit: 5, windowMs: HOUR_MS };

export async function exportMe(call, exporters) {
  const { id } = call.caller;
  await countAttempt(call, `export ${id}`, EXPORTS_ALLOWED);
  const data = { exportedAt: toIso(call.now) };
  for (const exportUser of exporters) Object.assign(data, await exportUser(call, id));
  return { filename: 'bus-ticket-running-data.json', content: JSON.stringify(data) };
}
