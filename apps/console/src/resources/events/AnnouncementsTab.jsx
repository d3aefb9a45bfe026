import { Box, Stack, Typography } from '@mui/material';
import { TextInput } from 'react-admin';
import { useWholeList } from '../../api/reads.js';
import { Command, Empty, Loaded, MAIN_BUTTON, Panel, Section } from '../../kit/index.js';
import { MessageInput } from './eventCommands.jsx';
import { atVenue } from './eventWording.jsx';

const KIND_TITLES = { postponed: 'Postponed', cancelled: 'Cancelled' };

const Message = ({ title, message, note }) => (
  <Box sx={{ overflowWrap: 'anywhere' }}>
    <Typography variant="h3">{title}</Typography>
    <Typography variant="caption" component="p" color="textSecondary">
      {note}
    </Typography>
    <Typography sx={{ mt: 1, whiteSpace: 'pre-wrap' }}>{message}</Typography>
  </Box>
);

const Announce = ({ event }) => (
  <Command
    endpoint="announce"
    input={{ id: event.id }}
    label="New announcement"
    action="Send"
    button={MAIN_BUTTON}
    asksToDiscard
    confirm={(announcement) => (
      <Stack gap={2}>
        <Panel>
          <Message {...announcement} />
        </Panel>
        This goes to every entrant's inbox and cannot be taken back.
      </Stack>
    )}
    done="Announcement sent"
  >
    <TextInput source="title" label="Title" autoFocus />
    <MessageInput minRows={6} helperText="Up to 2,000 characters. It also shows on the event's page." />
  </Command>
);

export function AnnouncementsTab({ event }) {
  const query = useWholeList('listAnnouncements', { id: event.id });
  return (
    <Section title="Sent to runners" actions={event.status !== 'cancelled' && <Announce event={event} />}>
      <Loaded query={query}>
        {(announcements) =>
          announcements.length === 0 ? (
            <Empty>
              Nothing sent yet. Announce what every runner must know, such as parking or road closures.
            </Empty>
          ) : (
            announcements.map(({ id, kind, title, message, createdAt }) => (
              <Panel key={id} component="article">
                <Message
                  title={title ?? KIND_TITLES[kind]}
                  message={message}
                  note={atVenue(createdAt, event)}
                />
              </Panel>
            ))
          )
        }
      </Loaded>
    </Section>
  );
}
