import { formatDuration } from '@bus-ticket-running/text';
import { BooleanInput, TextInput } from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';
import { ChoiceInput, Command, idr, ReasonInput, SIDE_BUTTON } from '../../../kit/index.js';
import { RESULT_NAMES, runnerName } from '../eventWording.jsx';

export function CancelEntry({ entrant }) {
  const paidIdr = entrant.confirmedAt ? entrant.feeIdr - entrant.refundedIdr : 0;
  const describe = ({ refund }) =>
    [
      `${runnerName(entrant.runnerName)} loses the place${entrant.bib ? ` and BIB ${entrant.bib}` : ''}.`,
      paidIdr > 0 && (refund ? `${idr(paidIdr)} is refunded.` : 'Nothing is refunded.'),
      'This cannot be undone.',
    ]
      .filter(Boolean)
      .join(' ');
  return (
    <Command
      endpoint="cancelEntrant"
      input={{ id: entrant.id }}
      defaults={{ refund: true }}
      label="Cancel entry"
      danger
      asksToDiscard
      button={SIDE_BUTTON}
      confirm={describe}
      done="Entry cancelled"
    >
      <ReasonInput autoFocus helperText="The runner is told this." />
      {paidIdr > 0 && <BooleanInput source="refund" label={`Refund ${idr(paidIdr)}`} helperText={false} />}
    </Command>
  );
}

export const CorrectName = ({ entrant }) => (
  <Command
    endpoint="renameEntrant"
    input={{ id: entrant.id }}
    defaults={{ runnerName: entrant.runnerName }}
    label="Correct name"
    action="Save"
    button={SIDE_BUTTON}
    done="Name saved"
  >
    <TextInput
      source="runnerName"
      label="Name"
      autoFocus
      helperText="For the start list, the results and the certificate."
    />
  </Command>
);

function FinishingTime() {
  const [status, allowSlow] = useWatch({ name: ['status', 'allowSlow'] });
  const isDoubted = Boolean(useFormState({ name: 'time' }).errors.time);
  return (
    status === 'finished' && (
      <>
        <TextInput
          source="time"
          label="Time"
          autoComplete="off"
          helperText="Such as 45:28 or 2:24:31. A fraction goes up to the next second."
        />
        {(isDoubted || allowSlow) && (
          <BooleanInput source="allowSlow" label="Allow slow times" helperText={false} />
        )}
      </>
    )
  );
}

export function SetResult({ entrant, label }) {
  const { id, bib, status, resultSec } = entrant;
  const isOfficial = entrant.resultSource === 'official';
  return (
    <Command
      endpoint="setResult"
      input={{ id }}
      basedOn={{ status, resultSec }}
      defaults={{
        status: isOfficial ? status : 'finished',
        time: resultSec && formatDuration(resultSec),
      }}
      prepare={(values) => (values.status === 'finished' ? values : { status: values.status })}
      label={label}
      title={`The result of ${bib}`}
      action="Save"
      button={SIDE_BUTTON}
      done="Result saved"
    >
      <ChoiceInput
        source="status"
        label="Status"
        choices={{ ...RESULT_NAMES, ...(isOfficial && { confirmed: 'No result' }) }}
      />
      <FinishingTime />
    </Command>
  );
}
