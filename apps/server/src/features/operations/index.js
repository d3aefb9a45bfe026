import { sql } from 'kysely';
import { listAuditLog } from './auditLog.js';
import { checkBooks } from './books.js';
import { checkCode } from './checking.js';
import { getFinanceReport } from './finance.js';
import { exportFinanceReport } from './financeCsv.js';

async function getHealth({ db, settings }) {
  await sql`select`.execute(db);
  return { status: 'ok', mode: settings.mode };
}

export const operationsFeature = () => ({
  routes: { getHealth, checkBooks, checkCode, getFinanceReport, exportFinanceReport, listAuditLog },
});
