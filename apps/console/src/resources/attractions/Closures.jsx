import { DateInput } from 'react-admin';
import { Command, day, ReasonInput, Section, t, Table } from '../../kit/index.js';

const columns = [{ label: t('common.date'), render: (closure) => day(closure.id) }];

export function Closures({ attraction: { id, name, closedDates } }) {
  const reopenButton = ({ id: date }) => (
    <Command
      endpoint="reopenAttraction"
      input={{ id, date }}
      label={t('attractions.reopen')}
      title={t('attractions.reopenOnDate', { date: day(date) })}
      confirm={() => t('attractions.reopenConfirm')}
      done={t('attractions.dateReopened')}
    />
  );
  return (
    <Section
      title={t('attractions.closedDates')}
      actions={
        <Command
          endpoint="closeAttraction"
          input={{ id }}
          label={t('attractions.closeADate')}
          action={t('attractions.closeAndRefund')}
          danger
          confirm={({ date }) => t('attractions.closeConfirm', { name, date: day(date) })}
          done={t('common.dateClosed')}
        >
          <DateInput source="date" label={t('common.date')} />
          <ReasonInput />
        </Command>
      }
    >
      <Table
        label={t('attractions.closedDates')}
        fitsPhone
        rows={closedDates.map((date) => ({ id: date }))}
        columns={columns}
        actions={reopenButton}
        empty={t('attractions.noClosures')}
      />
    </Section>
  );
}
