import { endpoints } from '@bus-ticket-running/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Box, Button, Dialog, DialogTitle, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Form, useNotify } from 'react-admin';
import { z } from 'zod';
import { api } from '../api/client.js';
import { refreshReads } from '../api/reads.js';
import { mayCall } from '../api/session.js';
import { Row } from './layout.jsx';
import { DiscardQuestion, LeaveGuard } from './LeaveGuard.jsx';
import { CALL_OFF, useCommand } from './useCommand.js';
import { describeError } from './wording.js';
import { t } from './language.js';
import { isStaleSave, StaleSave, useOpenedRecord } from './staleSaves.jsx';

const BYTES_IN_MB = 1024 * 1024;
const KEEP_TYPED = { keepDirtyValues: true };

function schemaOf({ body = z.object({}), upload }) {
  if (!upload) return body;
  return z.object({
    file: z
      .file(t('kit.chooseAFile'))
      .max(upload, t('kit.fileTooLarge', { megabytes: upload / BYTES_IN_MB })),
  });
}

export const NoAnswer = () => <Alert severity="warning">{t('kit.inDoubt')}</Alert>;

function Problem({ command: { isInDoubt, error }, hasCaughtUp }) {
  if (isInDoubt) return <NoAnswer />;
  if (isStaleSave(error)) return <StaleSave error={error} hasCaughtUp={hasCaughtUp} />;
  return error && <Alert severity="error">{describeError(error)}</Alert>;
}

function CommandForm({
  endpoint,
  input,
  defaults,
  basedOn,
  prepare,
  checkWith,
  confirm,
  action,
  danger,
  onSent,
  onClose,
  command,
  children,
}) {
  const { record, catchUp, ...opened } = useOpenedRecord({ endpoint, defaults, basedOn });
  const [reviewed, setReviewed] = useState(children ? null : record);
  const schema = z.preprocess(
    (values) => ({ ...(prepare?.(values) ?? values), ...input }),
    schemaOf(endpoints[endpoint]),
  );
  const asked = command.unanswered ?? (confirm && reviewed);
  const { isInDoubt } = command;
  const notify = useNotify();
  const check = useMutation({
    mutationFn: (values) => api[checkWith]({ ...values, ...input }),
    onError: () => void refreshReads(),
  });
  const canGoBack = Boolean(asked && children && !command.unanswered);

  function review(values) {
    command.reset();
    if (checkWith) check.mutate(values, { onSuccess: () => setReviewed(values) });
    else setReviewed(values);
  }

  async function submit(typed) {
    if (confirm && !asked) return review(typed);
    // The fields could still be changed during a check, and only what was confirmed may be sent.
    const values = checkWith ? asked : typed;
    try {
      onSent(await command.mutateAsync({ ...values, ...opened }), command.unanswered ?? values);
    } catch (error) {
      if (error.isAnswer && children) setReviewed(null);
      if (isStaleSave(error)) catchUp?.(error);
      return error.fields;
    }
  }

  async function callOff() {
    // The dialog says that it was called off, or that there is still no answer.
    const outcome = await command.mutateAsync(CALL_OFF).then(
      (reply) => ({ reply }),
      () => null,
    );
    if (!outcome) return;
    notify(t('kit.alreadyDone'), { type: 'warning' });
    onSent(outcome.reply, command.unanswered);
  }

  const sendLabel = confirm && !asked ? t('kit.review') : action;
  return (
    <Form
      record={record}
      resetOptions={KEEP_TYPED}
      resolver={command.unanswered ? undefined : zodResolver(schema)}
      onSubmit={submit}
      noValidate
      disableInvalidFormNotification
    >
      <Stack gap={2} sx={{ px: 3, pb: 3 }}>
        {children && <Box hidden={Boolean(asked)}>{children}</Box>}
        {asked && confirm && (
          <Typography component="div" role="status" sx={{ overflowWrap: 'anywhere' }}>
            {confirm(asked)}
          </Typography>
        )}
        <Problem command={check.isError ? check : command} hasCaughtUp={Boolean(catchUp)} />
        <Row sx={{ justifyContent: 'end', '& > *': { flexGrow: { xs: 1, sm: 0 } } }}>
          <Button disabled={command.isPending} onClick={canGoBack ? () => setReviewed(null) : onClose}>
            {canGoBack ? t('common.back') : isInDoubt ? t('common.close') : t('common.cancel')}
          </Button>
          {isInDoubt && <Button onClick={callOff}>{t('kit.callItOff')}</Button>}
          <Button
            // A double click on Review must not also confirm.
            onClick={(event) => event.detail > 1 && event.preventDefault()}
            type="submit"
            variant="contained"
            color={danger && asked ? 'error' : 'primary'}
            loading={command.isPending || check.isPending}
          >
            {isInDoubt ? t('common.tryAgain') : sendLabel}
          </Button>
        </Row>
      </Stack>
    </Form>
  );
}

function CommandDialog({ title, asksToDiscard, onFailed, onClose, ...form }) {
  const command = useCommand(form.endpoint, form.input);
  const [hasTyped, setTyped] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const wouldLoseText = asksToDiscard && hasTyped && !command.unanswered;
  function close() {
    if (wouldLoseText && !isAsking) return setAsking(true);
    // A refusal or a lost reply suggests that the page behind is out of date.
    if (command.isError) {
      refreshReads();
      onFailed?.();
    }
    onClose();
  }
  // A stray click beside a form must not lose what was typed.
  const dismiss = (_event, cause) => {
    if (!command.isPending && (cause === 'escapeKeyDown' || !form.children)) close();
  };
  return (
    <Dialog open fullWidth maxWidth="xs" scroll="body" onClose={dismiss} onInput={() => setTyped(true)}>
      <DialogTitle variant="h3" component="h2" sx={{ pt: 3, pb: 1.5, overflowWrap: 'anywhere' }}>
        {title}
      </DialogTitle>
      <CommandForm command={command} onClose={close} {...form} />
      {wouldLoseText && <LeaveGuard />}
      {isAsking && <DiscardQuestion onKeep={() => setAsking(false)} onDiscard={close} />}
    </Dialog>
  );
}

/**
 * A button that opens a dialog and calls one endpoint. It is hidden from roles that may not make the
 * call, checks its inputs with the endpoint's own schema, and reloads the page's data afterwards.
 *
 * @param input the fixed part of the call, such as `{ id }`
 * @param children react-admin inputs for the rest, starting from `defaults`
 * @param basedOn the fields of the record that an edit relies on, if they are not its `defaults`
 * @param prepare reshapes what was typed before it is checked
 * @param confirm `(values) => sentence` adds a step that asks first; all that moves money has one
 * @param checkWith an endpoint that must accept the same input before `confirm` asks
 * @param action the final button's words, `label` unless given
 * @param done what to announce afterwards; `onDone(reply, values)` hears of it too
 * @param onFailed hears that the dialog was closed after a refusal or a lost reply
 * @param asksToDiscard for a long text: closing the dialog asks first
 * @param button props for the opening button
 */
export function Command({ label, title = label, action = label, done, onDone, button, ...dialog }) {
  const [isOpen, setOpen] = useState(false);
  const notify = useNotify();
  if (!mayCall(dialog.endpoint)) return null;

  function finish(reply, values) {
    setOpen(false);
    if (done) notify(done, { type: 'success' });
    onDone?.(reply, values);
  }

  return (
    <>
      <Button
        size="small"
        color={dialog.danger ? 'error' : 'primary'}
        onClick={() => setOpen(true)}
        {...button}
      >
        {label}
      </Button>
      {isOpen && (
        <CommandDialog
          {...dialog}
          title={title}
          action={action}
          onSent={finish}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** The look of a page's main `Command`. */
export const MAIN_BUTTON = { variant: 'contained', size: 'medium' };
/** The look of a `Command` that stands beside the main one. */
export const SIDE_BUTTON = { size: 'medium' };
