import { REPORTS_TO_HIDE } from '@bus-ticket-running/contract';
import { usePages } from '../../api/reads.js';
import { Chips, Empty, Loaded, Page, ShowMore, t, useFilters } from '../../kit/index.js';
import { ReportedPost } from './ReportedPost.jsx';

const STATUSES = { hidden: t('common.hidden'), reported: t('moderation.stillShowing') };
const NOTHING = {
  hidden: t('moderation.noneHidden'),
  reported: t('moderation.noneShowing'),
};

export default function ModerationPage() {
  const [{ status }, setFilters] = useFilters({ status: 'hidden' });
  const pages = usePages('listReportedPosts', { status });
  return (
    <Page
      title={t('moderation.reportedPosts')}
      intro={t('moderation.intro', { reportsToHide: REPORTS_TO_HIDE })}
    >
      <Chips
        label={t('common.status')}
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
