import { sql } from 'kysely';
import { transactional } from '../../platform/http/index.js';
import { listAuditLog } from './auditLog.js';
import { checkBooks } from './checkBooks.js';
import { checkCode } from './checking.js';
import { listFailedWork, retryFailedWork } from './failedWork.js';
import { getFinanceReport } from './finance.js';
import { exportFinanceReport } from './financeCsv.js';
import { getTakings } from './takings.js';
import { exportTakings } from './takingsCsv.js';

export { checkBooks };

async function getHealth({ db, settings, gateway }) {
  await sql`select`.execute(db);
  return {
    status: 'ok',
    mode: settings.mode,
    hasCheckout: Boolean(gateway),
    checkoutOrigins: gateway?.pageOrigins ?? [],
  };
}

export const operationsFeature = ({ invariants, qrCheckers }) => ({
  routes: {
    getHealth,
    checkBooks: (call) => checkBooks(call, invariants),
    checkCode: (call, input) => checkCode(call, input, qrCheckers),
    getFinanceReport,
    exportFinanceReport,
    getTakings,
    exportTakings,
    listAuditLog,
    listFailedWork,
    retryFailedWork: transactional(retryFailedWork),
  },
});
