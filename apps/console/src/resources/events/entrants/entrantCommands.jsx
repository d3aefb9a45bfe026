import { formatDuration } from '@bus-ticket-running/text';
import { BooleanInput, TextInput } from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';
import { ChoiceInput, Command, idr, ReasonInput, SIDE_BUTTON, t } from '../../../kit/index.js';
import { RESULT_NAMES, runnerName } from '../eventWording.jsx';

export function CancelEntry({ entrant }) {
  const paidIdr = entrant.confirmedAt ? entrant.feeIdr - entrant.refundedIdr : 0;
  const describe = ({ refund }) =>
    [
      t(entrant.bib ? 'entrants.losesBib' : 'entrants.losesPlace', {
        name: runnerName(entrant.runnerName),
        bib: entrant.bib,
      }),
      paidIdr > 0 &&
        (refund ? t('entrants.paidIsRefunded', { paid: idr(paidIdr) }) : t('common.nothingIsRefunded')),
      t('entrants.thisCannotBeUndone'),
    ]
      .filter(Boolean)
      .join(' ');
  return (
    <Command
      endpoint="cancelEntrant"
      input={{ id: entrant.id }}
      defaults={{ refund: true }}
      label={t('entrants.cancelEntry')}
      danger
      asksToDiscard
      button={SIDE_BUTTON}
      confirm={describe}
      done={t('entrants.entryCancelled')}
    >
      <ReasonInput autoFocus helperText={t('entrants.reasonHelp')} />
      {paidIdr > 0 && (
        <BooleanInput
          source="refund"
          label={t('entrants.refundPaid', { paid: idr(paidIdr) })}
          helperText={false}
        />
      )}
    </Command>
  );
}

export const CorrectName = ({ entrant }) => (
  <Command
    endpoint="renameEntrant"
    input={{ id: entrant.id }}
    defaults={{ runnerName: entrant.runnerName }}
    label={t('entrants.correctName')}
    action={t('common.save')}
    button={SIDE_BUTTON}
    done={t('entrants.nameSaved')}
  >
    <TextInput source="runnerName" label={t('common.name')} autoFocus helperText={t('entrants.nameHelp')} />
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
          label={t('common.time')}
          autoComplete="off"
          helperText={t('entrants.timeHelp')}
        />
        {(isDoubted || allowSlow) && (
          <BooleanInput source="allowSlow" label={t('common.allowSlowTimes')} helperText={false} />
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
      title={t('entrants.theResultOfBib', { bib })}
      action={t('common.save')}
      button={SIDE_BUTTON}
      done={t('entrants.resultSaved')}
    >
      <ChoiceInput
        source="status"
        label={t('common.status')}
        choices={{ ...RESULT_NAMES, ...(isOfficial && { confirmed: t('entrants.noResult') }) }}
      />
      <FinishingTime />
    </Command>
  );
}
