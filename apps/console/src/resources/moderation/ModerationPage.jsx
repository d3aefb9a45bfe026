import { REPORTS_TO_HIDE } from '@bus-ticket-running/contract';
import { usePages } from '../../api/reads.js';
import { Chips, Empty, Loaded, Page, ShowMore, useFilters } from '../../kit/index.js';
import { ReportedPost } from './ReportedPost.jsx';

const STATUSES = { hidden: 'Hidden', reported: 'Still showing' };
const NOTHING = {
  hidden: 'No hidden post is waiting for review.',
  reported: 'No other post has been reported.',
};

export default function ModerationPage() {
  const [{ status }, setFilters] = useFilters({ status: 'hidden' });
  const pages = usePages('listReportedPosts', { status });
  return (
    <Page
      title="Reported posts"
      intro={`Oldest first. Reports from ${REPORTS_TO_HIDE} accounts hide a post until you restore or remove it.`}
    >
      <Chips
        label="Status"
        choices={STATUSES}
        value={status}
        onChange={(chosen) => setFilters({ status: chosen })}
      />
      <Loaded query={pages}>
        {(posts) =>
          posts.length === 0 ? (
            <Empty>{NOTHING[status]}</Empty>
          ) : (
            posts.map((post) => <ReportedPost key={post.id} post={post} />)
          )
        }
      </Loaded>
      <ShowMore pages={pages} />
    </Page>
  );
}
