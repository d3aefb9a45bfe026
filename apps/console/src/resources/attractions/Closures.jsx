import { DateInput } from 'react-admin';
import { Command, day, ReasonInput, Section, Table } from '../../kit/index.js';

const columns = [{ label: 'Date', render: (closure) => day(closure.id) }];

export function Closures({ attraction: { id, name, closedDates } }) {
  const reopenButton = ({ id: date }) => (
    <Command
      endpoint="reopenAttraction"
      input={{ id, date }}
      label="Reopen"
      title={`Reopen on ${day(date)}?`}
      confirm={() => 'The date goes on sale again. Its cancelled bookings stay cancelled.'}
      done="Date reopened"
    />
  );
  return (
    <Section
      title="Closed dates"
      actions={
        <Command
          endpoint="closeAttraction"
          input={{ id }}
          label="Close a date"
          action="Close and refund"
          danger
          confirm={({ date }) =>
            `${name} closes on ${day(date)}. Every unused booking for that date is cancelled and refunded in full, and its visitor is told.`
          }
          done="Date closed"
        >
          <DateInput source="date" label="Date" />
          <ReasonInput />
        </Command>
      }
    >
      <Table
        label="Closed dates"
        fitsPhone
        rows={closedDates.map((date) => ({ id: date }))}
        columns={columns}
        actions={reopenButton}
        empty="None ahead. Close a date for a holiday or an emergency."
      />
    </Section>
  );
}
