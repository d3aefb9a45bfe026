import { Box, Link, Stack, Typography } from '@mui/material';
import {
  ChoiceInput,
  Command,
  dateTime,
  nameOfCode,
  Noted,
  Panel,
  Pill,
  Row,
  t,
  wording,
} from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { SuspendRider } from '../riders/suspension.jsx';

const { report, inbox } = wording.community;

function Reasons({ reasons }) {
  return [...new Set(reasons)].map((reason) => (
    <Pill key={reason} tone="warn">
      {reasons.filter((given) => given === reason).length} × {report.reasons[reason]}
    </Pill>
  ));
}

function Decisions({ post: { id, hidden, reasons, author, isAuthorSuspended } }) {
  return (
    <Row sx={{ justifyContent: 'end' }}>
      <Command
        endpoint="restorePost"
        input={{ id }}
        label={hidden ? t('moderation.restore') : t('moderation.keep')}
        title={hidden ? t('moderation.restoreThisPost') : t('moderation.keepThisPost')}
        confirm={() => t(hidden ? 'moderation.restoreConfirm' : 'moderation.keepConfirm')}
        done={hidden ? t('moderation.postRestored') : t('moderation.reportsCleared')}
      />
      <Command
        endpoint="removePost"
        input={{ id }}
        label={t('common.remove')}
        title={t('moderation.removeThisPost')}
        danger
        defaults={{ ground: reasons[0] }}
        confirm={({ ground }) => t('moderation.removeConfirm', { body: inbox.removed[ground].body })}
        done={t('moderation.postRemoved')}
      >
        <ChoiceInput source="ground" label={t('moderation.ground')} choices={report.reasons} row={false} />
      </Command>
      {!isAuthorSuspended && <SuspendRider user={author} />}
    </Row>
  );
}

export function ReportedPost({ post }) {
  const { author, text, runTitle, mediaUrls } = post;
  return (
    <Panel component="article" sx={{ maxWidth: 820, overflowWrap: 'anywhere' }}>
      <Stack gap={1.5}>
        <Row sx={{ justifyContent: 'space-between' }}>
          <div>
            <Noted note={`${nameOfCode(post.type)} · ${dateTime(post.createdAt)}`}>
              <RiderLink userId={author.id} name={author.displayName} />
            </Noted>
          </div>
          <Row>
            {post.isAuthorSuspended && <Pill tone="bad">{t('common.suspended')}</Pill>}
            <Reasons reasons={post.reasons} />
          </Row>
        </Row>
        {text && <Typography sx={{ whiteSpace: 'pre-wrap' }}>{text}</Typography>}
        {runTitle && <Typography color="textSecondary">{t('moderation.linkedRun', { runTitle })}</Typography>}
        {mediaUrls.length > 0 && (
          <Row>
            {mediaUrls.map((url, index) => (
              <Link key={index} href={url} target="_blank" rel="noreferrer">
                <Box
                  component="img"
                  src={url}
                  alt={t('moderation.openPhoto', { number: index + 1 })}
                  loading="lazy"
                  sx={{ display: 'block', width: 120, height: 120, objectFit: 'cover', borderRadius: '12px' }}
                />
              </Link>
            ))}
          </Row>
        )}
        <Decisions post={post} />
      </Stack>
    </Panel>
  );
}
