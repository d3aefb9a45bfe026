import { zoneOfPlace } from '@bus-ticket-running/rules';
import { Typography } from '@mui/material';
import { TextInput } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { serverNow } from '../../api/client.js';
import { Command, counted, idr, MAIN_BUTTON } from '../../kit/index.js';
import { atVenue } from './eventWording.jsx';
import { describeVenueTime, VenueTimeInput } from './VenueTimeInput.jsx';

export const MessageInput = (props) => (
  <TextInput source="message" label="Message to runners" multiline minRows={4} {...props} />
);

export function Publish({ event }) {
  const { id, name, registrationOpensAt: opensAt, registrationClosesAt: closesAt } = event;
  const opening = opensAt && Date.parse(opensAt) > serverNow() ? `on ${atVenue(opensAt, event)}` : 'at once';
  return (
    <Command
      endpoint="updateEvent"
      input={{ id, published: true }}
      label="Publish"
      title={`Publish ${name}?`}
      button={MAIN_BUTTON}
      confirm={() =>
        Date.parse(closesAt) > serverNow()
          ? `Runners will see it in the app. Registration opens ${opening} and closes on ${atVenue(closesAt, event)}.`
          : `Runners will see it in the app, but cannot enter: registration closed on ${atVenue(closesAt, event)}.`
      }
      done="Event published"
    />
  );
}

export const Unpublish = ({ event }) => (
  <Command
    endpoint="updateEvent"
    input={{ id: event.id, published: false }}
    label="Unpublish"
    title={`Unpublish ${event.name}?`}
    confirm={() => 'It leaves the app and becomes a draft again.'}
    done="Event unpublished"
  />
);

export function DeleteEvent({ event }) {
  const navigate = useNavigate();
  return (
    <Command
      endpoint="deleteEvent"
      input={{ id: event.id }}
      label="Delete"
      title={`Delete ${event.name}?`}
      danger
      confirm={() => 'Its details and courses are deleted for good.'}
      done="Event deleted"
      onDone={() => navigate('/events', { replace: true })}
    />
  );
}

export function Postpone({ event, total }) {
  const zone = zoneOfPlace(event);
  const describe = ({ startsAt, fullRefundUntil }) =>
    [
      `The start moves to ${describeVenueTime(startsAt, zone)}, and ${counted(total.confirmed, 'runner')} will be told.`,
      fullRefundUntil
        ? `They can cancel for their whole fee until ${describeVenueTime(fullRefundUntil, zone)}, even with the pack collected.`
        : 'The refund terms stay as they are.',
    ].join(' ');
  return (
    <Command
      endpoint="postponeEvent"
      input={{ id: event.id }}
      basedOn={{ startsAt: event.startsAt }}
      label="Postpone"
      asksToDiscard
      confirm={describe}
      done="Event postponed"
    >
      <Typography variant="body2" color="textSecondary" sx={{ mb: 1.5 }}>
        It now starts on {atVenue(event.startsAt, event)}. The end, category starts, pack days and free rides
        move with the start, and start check-ins are cleared.
      </Typography>
      <VenueTimeInput source="startsAt" label="New start" zone={zone} />
      <VenueTimeInput
        source="registrationClosesAt"
        label="Registration closes"
        zone={zone}
        helperText={`Empty keeps ${atVenue(event.registrationClosesAt, event)}.`}
      />
      <VenueTimeInput
        source="fullRefundUntil"
        label="Full refunds until"
        zone={zone}
        helperText="Optional: for runners who cannot make the new date."
      />
      <MessageInput />
    </Command>
  );
}

export const CancelEvent = ({ event, total }) => (
  <Command
    endpoint="cancelEvent"
    input={{ id: event.id }}
    label="Cancel event"
    title={`Cancel ${event.name}?`}
    action="Cancel and refund"
    danger
    asksToDiscard
    confirm={() =>
      `${counted(total.confirmed, 'runner')} will be told and refunded in full. Their BIBs stop working, and so do free rides after today. The event now holds ${idr(total.revenueIdr)} in fees. This cannot be undone.`
    }
    done="Event cancelled"
  >
    <MessageInput autoFocus helperText="Say why. It goes to every inbox and stays on the event's page." />
  </Command>
);
