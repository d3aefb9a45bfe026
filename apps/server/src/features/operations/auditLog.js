import { paginate } from '../../platform/database/index.js';
import { nameOfUser } from '../../platform/userRows.js';

export function listAuditLog({ db }, { operatorId, ...page }) {
  const entries = db
    .selectFrom('auditLog')
    .selectAll()
    .select(nameOfUser('operatorId').as('operatorName'))
    .$if(operatorId, (all) => all.where('operatorId', '=', operatorId));
  return paginate(entries, page);
}
