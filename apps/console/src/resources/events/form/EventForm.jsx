import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Stack, Typography } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { Form, useNotify } from 'react-admin';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Link, Navigate } from 'react-router-dom';
import { asLabel, colors, describeError, LeaveGuard, NoAnswer, Row, t } from '../../../kit/index.js';
import { isStaleSave } from '../../../kit/staleSaves.jsx';
import { useCommand } from '../../../kit/useCommand.js';
import { CategoriesSection } from './CategoriesSection.jsx';
import { basisOf, changesBetween, EventFormSchema, fieldsOf, patchOf, valuesOf } from './formValues.js';
import {
  AboutSection,
  DatesSection,
  PackSection,
  QuestionsSection,
  RefundsSection,
  VenueSection,
} from './sections.jsx';
import { unsavedChanges } from './unsaved.js';

const resolver = zodResolver(EventFormSchema);
const isEmpty = (object) => Object.keys(object).length === 0;

// A field that takes the focus must clear the bar.
const formStyle = { maxWidth: 920, '& input, & textarea': { scrollMarginBottom: 180 } };
const barStyle = {
  position: 'sticky',
  bottom: 0,
  zIndex: 2,
  py: 1.5,
  mx: -1,
  px: 1,
  bgcolor: colors.page,
  borderTop: 1,
  borderColor: 'divider',
};

/** Saving again would undo the other person's work, so the only way on is through their version. */
function TheirChanges({ current, onTake }) {
  const { getValues, reset } = useFormContext();
  const parts = Object.keys(current).map((name) => asLabel(name.replace(/(At|Url)$/, '')));
  return (
    <Alert severity="warning">
      {t('eventForm.stale', { parts: parts.join(', ') })}
      <Button
        size="small"
        sx={{ display: 'flex', mt: 1 }}
        onClick={() => reset({ ...getValues(), ...onTake(current) })}
      >
        {t('eventForm.loadTheirVersion')}
      </Button>
    </Alert>
  );
}

function Problem({ command: { isInDoubt, error }, onTakeTheirs }) {
  if (isInDoubt) return <NoAnswer />;
  if (isStaleSave(error)) return <TheirChanges current={error.details.current} onTake={onTakeTheirs} />;
  return (
    error &&
    !error.fields && (
      <Alert severity="error">{t('eventForm.notSavedError', { error: describeError(error) })}</Alert>
    )
  );
}

function SaveBar({ saved, opened, unsaved, command, label, backTo, onTakeTheirs }) {
  const changes = changesBetween(saved, useWatch());
  const { errors, submitCount } = useFormState();
  const isBusy = useIsMutating() > 0;
  const bar = useRef(null);
  const hasErrors = !isEmpty(errors);

  useEffect(() => unsaved.write(changes, opened && fieldsOf(opened, Object.keys(changes))));
  useEffect(() => {
    const firstWrong = bar.current.closest('form').querySelector('[aria-invalid="true"]');
    firstWrong?.focus({ preventScroll: true });
    firstWrong?.scrollIntoView({ block: 'center' });
  }, [submitCount]);

  return (
    <Stack ref={bar} gap={1} sx={barStyle}>
      {hasErrors && <Alert severity="error">{t('eventForm.invalid')}</Alert>}
      <Problem command={command} onTakeTheirs={onTakeTheirs} />
      <Row sx={{ justifyContent: 'end' }}>
        <Typography
          variant="body2"
          color="textSecondary"
          sx={{ flex: 1, display: { xs: 'none', sm: 'block' } }}
        >
          {!isEmpty(changes) && t('eventForm.unsavedChanges')}
        </Typography>
        <Button component={Link} to={backTo}>
          {t('common.cancel')}
        </Button>
        <Button type="submit" variant="contained" loading={isBusy} sx={{ flexGrow: { xs: 1, sm: 0 } }}>
          {command.isInDoubt ? t('common.tryAgain') : label}
        </Button>
      </Row>
      {!isEmpty(changes) && <LeaveGuard onDiscard={unsaved.clear} />}
    </Stack>
  );
}

/**
 * Edits `event`, or drafts a new one if there is none.
 *
 * @param name tells this form's unsaved changes from another's
 * @param values what it starts from; later ones are ignored, so that a reload behind it loses no typing
 */
export function EventForm({ name, event, values }) {
  const unsaved = unsavedChanges(name);
  const [restored] = useState(unsaved.read);
  const [defaultValues] = useState({ ...values, ...restored });
  const [saved, setSaved] = useState(values);
  const [opened, setOpened] = useState(() => event && { ...event, ...unsaved.readBasis() });
  const command = useCommand(event ? 'updateEvent' : 'createEvent', event && { id: event.id });
  const notify = useNotify();
  const [savedId, setSavedId] = useState(null);

  useEffect(() => {
    if (savedId) unsaved.clear();
  });

  function takeTheirs(current) {
    const merged = { ...opened, ...current };
    const theirs = fieldsOf(valuesOf(merged), Object.keys(current));
    setOpened(merged);
    setSaved({ ...saved, ...theirs });
    command.reset();
    return theirs;
  }

  function editOf(input) {
    const patch = patchOf(unsaved.read(), input);
    return { ...patch, basedOn: basisOf(opened, Object.keys(patch)) };
  }

  async function save(input) {
    try {
      const { id } = await command.mutateAsync(event ? editOf(input) : input);
      notify(event ? t('eventForm.changesSaved') : t('common.draftSaved'), { type: 'success' });
      setSavedId(id);
    } catch (error) {
      return error.fields;
    }
  }

  if (savedId) return <Navigate to={`/events/${savedId}`} replace />;
  return (
    <Form
      defaultValues={defaultValues}
      resolver={command.unanswered ? undefined : resolver}
      onSubmit={save}
      shouldFocusError={false}
      noValidate
      disableInvalidFormNotification
    >
      <Stack gap={3} sx={formStyle}>
        {!isEmpty(restored) && <Alert severity="info">{t('eventForm.restored')}</Alert>}
        {/* A retry sends what was sent before, so anything typed meanwhile would be lost. */}
        <Stack gap={3} inert={Boolean(command.unanswered)} sx={{ '&[inert]': { opacity: 0.5 } }}>
          <AboutSection event={event} />
          <VenueSection event={event} />
          <DatesSection event={event} />
          <CategoriesSection />
          <QuestionsSection />
          <RefundsSection event={event} />
          <PackSection />
        </Stack>
        <SaveBar
          saved={saved}
          opened={opened}
          onTakeTheirs={takeTheirs}
          unsaved={unsaved}
          command={command}
          label={event ? t('eventForm.saveChanges') : t('eventForm.saveDraft')}
          backTo={event ? `/events/${event.id}` : '/events'}
        />
      </Stack>
    </Form>
  );
}
