import { zoneOfPlace } from '@bus-ticket-running/rules';
import { Typography } from '@mui/material';
import { TextInput } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { serverNow } from '../../api/client.js';
import { Command, counted, idr, MAIN_BUTTON, t } from '../../kit/index.js';
import { atVenue } from './eventWording.jsx';
import { describeVenueTime, VenueTimeInput } from './VenueTimeInput.jsx';

export const MessageInput = (props) => (
  <TextInput source="message" label={t('events.messageToRunners')} multiline minRows={4} {...props} />
);

export function Publish({ event }) {
  const { id, name, registrationOpensAt: opensAt, registrationClosesAt: closesAt } = event;
  const opening =
    opensAt && Date.parse(opensAt) > serverNow()
      ? t('events.onOpensat', { opensAt: atVenue(opensAt, event) })
      : t('events.atOnce');
  return (
    <Command
      endpoint="updateEvent"
      input={{ id, published: true }}
      label={t('common.publish')}
      title={t('events.publishName', { name })}
      button={MAIN_BUTTON}
      confirm={() =>
        Date.parse(closesAt) > serverNow()
          ? t('events.publishConfirm', { opening, closesAt: atVenue(closesAt, event) })
          : t('events.publishClosedConfirm', { closesAt: atVenue(closesAt, event) })
      }
      done={t('events.eventPublished')}
    />
  );
}

export const Unpublish = ({ event }) => (
  <Command
    endpoint="updateEvent"
    input={{ id: event.id, published: false }}
    label={t('events.unpublish')}
    title={t('events.unpublishName', { name: event.name })}
    confirm={() => t('events.unpublishConfirm')}
    done={t('events.eventUnpublished')}
  />
);

export function DeleteEvent({ event }) {
  const navigate = useNavigate();
  return (
    <Command
      endpoint="deleteEvent"
      input={{ id: event.id }}
      label={t('common.delete')}
      title={t('common.deleteName', { name: event.name })}
      danger
      confirm={() => t('events.deleteConfirm')}
      done={t('events.eventDeleted')}
      onDone={() => navigate('/events', { replace: true })}
    />
  );
}

export function Postpone({ event, total }) {
  const zone = zoneOfPlace(event);
  const describe = ({ startsAt, fullRefundUntil }) =>
    [
      t('events.postponeConfirm', {
        startsAt: describeVenueTime(startsAt, zone),
        runners: counted(total.confirmed, 'runner'),
      }),
      fullRefundUntil
        ? t('events.fullRefundConfirm', { fullRefundUntil: describeVenueTime(fullRefundUntil, zone) })
        : t('events.termsStay'),
    ].join(' ');
  return (
    <Command
      endpoint="postponeEvent"
      input={{ id: event.id }}
      basedOn={{ startsAt: event.startsAt }}
      label={t('events.postpone')}
      asksToDiscard
      confirm={describe}
      done={t('events.eventPostponed')}
    >
      <Typography variant="body2" color="textSecondary" sx={{ mb: 1.5 }}>
        {t('events.postponeHelp', { startsAt: atVenue(event.startsAt, event) })}
      </Typography>
      <VenueTimeInput source="startsAt" label={t('events.newStart')} zone={zone} />
      <VenueTimeInput
        source="registrationClosesAt"
        label={t('common.registrationCloses')}
        zone={zone}
        helperText={t('events.closesHelp', {
          registrationClosesAt: atVenue(event.registrationClosesAt, event),
        })}
      />
      <VenueTimeInput
        source="fullRefundUntil"
        label={t('events.fullRefundsUntil')}
        zone={zone}
        helperText={t('events.fullRefundHelp')}
      />
      <MessageInput />
    </Command>
  );
}

export const CancelEvent = ({ event, total }) => (
  <Command
    endpoint="cancelEvent"
    input={{ id: event.id }}
    label={t('events.cancelEvent')}
    title={t('events.cancelName', { name: event.name })}
    action={t('events.cancelAndRefund')}
    danger
    asksToDiscard
    confirm={() =>
      t('events.cancelConfirm', {
        runners: counted(total.confirmed, 'runner'),
        revenue: idr(total.revenueIdr),
      })
    }
    done={t('events.eventCancelled')}
  >
    <MessageInput autoFocus helperText={t('events.cancelMessageHelp')} />
  </Command>
);
