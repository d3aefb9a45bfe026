import { sql } from 'kysely';
import { paginate } from '../../platform/database/index.js';

export function listAuditLog({ db }, { operatorId, ...page }) {
  const entries = db
    .selectFrom('auditLog')
    .selectAll()
    .select(sql`(select display_name from users where id = operator_id)`.as('operatorName'))
    .$if(operatorId, (all) => all.where('operatorId', '=', operatorId));
  return paginate(entries, page);
}
