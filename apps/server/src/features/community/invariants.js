import { sql } from 'kysely';

export const communityInvariants = {
  "Each person's count of followers is those who follow them": sql`
    select id from users
    left join (select followee_id as id, count(*) as followers from follows group by 1) tied using (id)
    left join (select subject_id as id, sum(count) as tally from tallies group by 1) kept using (id)
    where coalesce(followers, 0) <> coalesce(tally, 0)`,
};
