import { messages } from '@bus-ticket-running/text';
import { Box, Link, Stack, Typography } from '@mui/material';
import { asLabel, ChoiceInput, Command, dateTime, Noted, Panel, Pill, Row } from '../../kit/index.js';
import { RiderLink } from '../riders/RiderLink.jsx';
import { SuspendRider } from '../riders/suspension.jsx';

const { report, inbox } = messages.en.community;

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
        label={hidden ? 'Restore' : 'Keep'}
        title={hidden ? 'Restore this post?' : 'Keep this post?'}
        confirm={() =>
          `${hidden ? 'It shows again, and its author is told. ' : ''}Its reports are cleared, and the same accounts cannot report it again.`
        }
        done={hidden ? 'Post restored' : 'Reports cleared'}
      />
      <Command
        endpoint="removePost"
        input={{ id }}
        label="Remove"
        title="Remove this post?"
        danger
        defaults={{ ground: reasons[0] }}
        confirm={({ ground }) =>
          `It is deleted for good, with its photos and comments. Its author will read: “${inbox.removed[ground].body}”`
        }
        done="Post removed"
      >
        <ChoiceInput source="ground" label="Ground" choices={report.reasons} row={false} />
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
            <Noted note={`${asLabel(post.type)} · ${dateTime(post.createdAt)}`}>
              <RiderLink userId={author.id} name={author.displayName} />
            </Noted>
          </div>
          <Row>
            {post.isAuthorSuspended && <Pill tone="bad">Suspended</Pill>}
            <Reasons reasons={post.reasons} />
          </Row>
        </Row>
        {text && <Typography sx={{ whiteSpace: 'pre-wrap' }}>{text}</Typography>}
        {runTitle && <Typography color="textSecondary">Linked run: {runTitle}</Typography>}
        {mediaUrls.length > 0 && (
          <Row>
            {mediaUrls.map((url, index) => (
              <Link key={index} href={url} target="_blank" rel="noreferrer">
                <Box
                  component="img"
                  src={url}
                  alt={`Photo ${index + 1}, in a new tab`}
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
