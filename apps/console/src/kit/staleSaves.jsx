import { endpoints } from '@bus-ticket-running/contract';
import { Alert } from '@mui/material';
import { useState } from 'react';
import { t } from './language.js';
import { asLabel, describeError } from './wording.js';

export const isStaleSave = (error) => error?.code === 'changed_meanwhile';

function editedFieldsOf(endpoint, record) {
  const fields = endpoints[endpoint].body?.shape;
  if (!fields?.basedOn) return undefined;
  return Object.fromEntries(Object.entries(record).filter(([name]) => name in fields));
}

/**
 * What a form was opened with: its `record`, and the `basedOn` to send with a save. After a stale save,
 * `catchUp` takes in the other person's changes, unless the form has a `basedOn` of its own.
 */
export function useOpenedRecord({ endpoint, defaults = {}, basedOn }) {
  const [record, setRecord] = useState(defaults);
  const [given] = useState(basedOn);
  return {
    record,
    basedOn: given ?? editedFieldsOf(endpoint, record),
    catchUp: given ? undefined : ({ details }) => setRecord({ ...record, ...details.current }),
  };
}

function describeChange([field, value]) {
  const label = asLabel(field.replace(/(Idr|Url)$/, ''));
  if (value === null || value === '') return t('kit.emptyField', { label });
  return typeof value === 'object' || field.endsWith('Url') ? label : `${label}: ${value}`;
}

export function StaleSave({ error, hasCaughtUp }) {
  return (
    <Alert severity="warning" sx={{ overflowWrap: 'anywhere' }}>
      {describeError(error)}{' '}
      {hasCaughtUp ? (
        <>
          {t('kit.theySaved')}
          <ul>
            {Object.entries(error.details.current).map((change) => (
              <li key={change[0]}>{describeChange(change)}</li>
            ))}
          </ul>
          {t('kit.staleMerged')}
        </>
      ) : (
        t('kit.staleClose')
      )}
    </Alert>
  );
}
