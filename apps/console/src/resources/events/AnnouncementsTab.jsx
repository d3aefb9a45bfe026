import { Box, Stack, Typography } from '@mui/material';
import { TextInput } from 'react-admin';
import { useWholeList } from '../../api/reads.js';
import { Command, Empty, Loaded, MAIN_BUTTON, Panel, Section, t } from '../../kit/index.js';
import { MessageInput } from './eventCommands.jsx';
import { atVenue } from './eventWording.jsx';

const KIND_TITLES = { postponed: t('events.postponed'), cancelled: t('common.cancelled') };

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
    label={t('events.newAnnouncement')}
    action={t('events.send')}
    button={MAIN_BUTTON}
    asksToDiscard
    confirm={(announcement) => (
      <Stack gap={2}>
        <Panel>
          <Message {...announcement} />
        </Panel>
        {t('events.announceConfirm')}
      </Stack>
    )}
    done={t('events.announcementSent')}
  >
    <TextInput source="title" label={t('events.title')} autoFocus />
    <MessageInput minRows={6} helperText={t('events.announcementHelp')} />
  </Command>
);

export function AnnouncementsTab({ event }) {
  const query = useWholeList('listAnnouncements', { id: event.id });
  return (
    <Section
      title={t('events.sentToRunners')}
      actions={event.status !== 'cancelled' && <Announce event={event} />}
    >
      <Loaded query={query}>
        {(announcements) =>
          announcements.length === 0 ? (
            <Empty>{t('events.noAnnouncements')}</Empty>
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
