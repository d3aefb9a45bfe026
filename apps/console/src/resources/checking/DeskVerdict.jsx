import { Button } from '@mui/material';
import { useEffect, useEffectEvent, useState } from 'react';
import { TextInput } from 'react-admin';
import { Command, inBoth, Noted, sideBySide, t } from '../../kit/index.js';
import { useCommand } from '../../kit/useCommand.js';
import { atVenue, runnerName } from '../events/eventWording.jsx';
import { CANCELLED_BY, DESKS, IN_DOUBT, reasonFor, REFUSED } from './bibWording.js';
import { DeskChips, useThisDesk } from './ThisDesk.jsx';
import { Both, Verdict, VERDICT_BUTTON } from './Verdict.jsx';

const SMALL_BUTTON = { ...VERDICT_BUTTON, size: 'medium', sx: { ...VERDICT_BUTTON.sx, minHeight: 44 } };

/** Why a runner is turned away comes first, so that a small phone shows it without scrolling. */
function factsOf(entry, point, hasJustPassed) {
  const passedAt = !hasJustPassed && atVenue(entry[DESKS[point].passedAt], entry);
  const collector = entry.packCollectedBy ?? (passedAt && runnerName(entry.runnerName));
  return {
    [sideBySide('common.by')]: CANCELLED_BY[entry.cancelReason] ?? (point === 'pack' && collector),
    [sideBySide('common.when')]: atVenue(entry.cancelledAt, entry) ?? passedAt,
    [sideBySide('common.runner')]: <Noted note={entry.bibName}>{runnerName(entry.runnerName)}</Noted>,
    [t('common.event')]: entry.eventName,
    [sideBySide('checking.desk')]: <DeskChips />,
  };
}

const shirtOf = (entry) => (
  <>
    {sideBySide('common.shirt')} <b style={{ fontSize: '1.6em' }}>{entry.shirtSize}</b>
  </>
);

function lookOf(entry, point, hasJustPassed, refusal) {
  const desk = DESKS[point];
  const whyNot = entry[desk.whyNot];
  if (!whyNot) return { tone: 'warn', headline: desk.ready, reason: refusal && reasonFor(refusal.code) };
  if (hasJustPassed) return { tone: 'good', headline: desk.done };
  const isRepeat = whyNot === 'pack_collected' || whyNot === 'already_checked_in';
  return isRepeat
    ? { tone: 'bad', headline: desk.repeat }
    : { tone: 'bad', headline: REFUSED, reason: reasonFor(whyNot) };
}

function Proxy({ entry, ...outcomes }) {
  return (
    <Command
      endpoint="checkIn"
      input={{ id: entry.id, point: 'pack' }}
      // An empty name would be recorded as the runner in person.
      prepare={({ proxyName }) => ({ proxyName: proxyName ?? ' ' })}
      label={sideBySide('checking.byProxy')}
      action={DESKS.pack.action}
      button={SMALL_BUTTON}
      {...outcomes}
    >
      <TextInput
        source="proxyName"
        label={sideBySide('checking.collectorsName')}
        autoComplete="off"
        autoFocus
      />
    </Command>
  );
}

function Undo({ entry, point, ...outcomes }) {
  return (
    <Command
      endpoint="undoCheckIn"
      input={{ id: entry.id, point }}
      label={sideBySide('checking.undo')}
      button={SMALL_BUTTON}
      confirm={() => <Both {...inBoth(DESKS[point].undoKey, { bib: entry.bib })} />}
      {...outcomes}
    />
  );
}

/**
 * One runner at this phone's desk: whether they may pass, and the buttons that record it.
 *
 * @param onEntry hears the entry as it stands after each change
 * @param readAgain fetches the entry, for when another desk got there first
 */
export function DeskVerdict({ entry, passesAtOnce, onEntry, onPassed, readAgain, onNext }) {
  const { point } = useThisDesk();
  const desk = DESKS[point];
  const command = useCommand('checkIn', { id: entry.id, point });
  const [passedPoint, setPassedPoint] = useState(null);

  function markPassed(changed) {
    setPassedPoint(point);
    onEntry(changed);
    onPassed?.();
  }
  function markUndone(changed) {
    setPassedPoint(null);
    onEntry(changed);
  }
  // If reading again fails too, what is on the screen stays.
  const catchUp = () => readAgain().then(onEntry, () => {});
  const pass = () =>
    command.mutate({}, { onSuccess: markPassed, onError: (error) => error.isAnswer && catchUp() });

  const arrive = useEffectEvent(() => passesAtOnce && !entry[desk.whyNot] && pass());
  useEffect(() => void arrive(), []);

  const { isInDoubt } = command;
  const mayPass = !entry[desk.whyNot];
  return (
    <Verdict
      {...(isInDoubt ? IN_DOUBT : lookOf(entry, point, passedPoint === point, command.error))}
      isDense
      figure={entry.bib && { id: entry.bib, en: point === 'pack' && !entry.cancelledAt && shirtOf(entry) }}
      facts={factsOf(entry, point, passedPoint === point)}
      onNext={onNext}
    >
      {(mayPass || command.unanswered) && (
        <Button {...VERDICT_BUTTON} loading={command.isPending} onClick={pass}>
          {isInDoubt ? sideBySide('common.tryAgain') : desk.action}
        </Button>
      )}
      {mayPass && !isInDoubt && point === 'pack' && (
        <Proxy entry={entry} onDone={markPassed} onFailed={catchUp} />
      )}
      {entry[desk.passedAt] && !entry.cancelledAt && !command.unanswered && (
        <Undo entry={entry} point={point} onDone={markUndone} onFailed={catchUp} />
      )}
    </Verdict>
  );
}
