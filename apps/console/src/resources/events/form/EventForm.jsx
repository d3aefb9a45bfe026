import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Stack, Typography } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { Form, useNotify } from 'react-admin';
import { useFormState, useWatch } from 'react-hook-form';
import { Link, Navigate } from 'react-router-dom';
import { colors, describeError, LeaveGuard, NoAnswer, Row } from '../../../kit/index.js';
import { useCommand } from '../../../kit/useCommand.js';
import { CategoriesSection } from './CategoriesSection.jsx';
import { changesBetween, EventFormSchema, patchOf } from './formValues.js';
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

function SaveBar({ saved, unsaved, command, label, backTo }) {
  const changes = changesBetween(saved, useWatch());
  const { errors, submitCount } = useFormState();
  const isBusy = useIsMutating() > 0;
  const bar = useRef(null);
  const hasErrors = !isEmpty(errors);

  useEffect(() => unsaved.write(changes));
  useEffect(() => {
    const firstWrong = bar.current.closest('form').querySelector('[aria-invalid="true"]');
    firstWrong?.focus({ preventScroll: true });
    firstWrong?.scrollIntoView({ block: 'center' });
  }, [submitCount]);

  return (
    <Stack ref={bar} gap={1} sx={barStyle}>
      {hasErrors && <Alert severity="error">Not saved. Correct the fields marked in red.</Alert>}
      {command.isInDoubt && <NoAnswer />}
      {command.isError && !command.isInDoubt && !command.error.fields && (
        <Alert severity="error">Not saved. {describeError(command.error)}</Alert>
      )}
      <Row sx={{ justifyContent: 'end' }}>
        <Typography
          variant="body2"
          color="textSecondary"
          sx={{ flex: 1, display: { xs: 'none', sm: 'block' } }}
        >
          {!isEmpty(changes) && 'Unsaved changes'}
        </Typography>
        <Button component={Link} to={backTo}>
          Cancel
        </Button>
        <Button type="submit" variant="contained" loading={isBusy} sx={{ flexGrow: { xs: 1, sm: 0 } }}>
          {command.isInDoubt ? 'Try again' : label}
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
  const [{ saved, restored }] = useState(() => ({ saved: values, restored: unsaved.read() }));
  const command = useCommand(event ? 'updateEvent' : 'createEvent', event && { id: event.id });
  const notify = useNotify();
  const [savedId, setSavedId] = useState(null);

  useEffect(() => {
    if (savedId) unsaved.clear();
  });

  async function save(input) {
    try {
      const { id } = await command.mutateAsync(event ? patchOf(unsaved.read(), input) : input);
      notify(event ? 'Changes saved' : 'Draft saved', { type: 'success' });
      setSavedId(id);
    } catch (error) {
      return error.fields;
    }
  }

  if (savedId) return <Navigate to={`/events/${savedId}`} replace />;
  return (
    <Form
      defaultValues={{ ...saved, ...restored }}
      resolver={command.unanswered ? undefined : resolver}
      onSubmit={save}
      shouldFocusError={false}
      noValidate
      disableInvalidFormNotification
    >
      <Stack gap={3} sx={formStyle}>
        {!isEmpty(restored) && (
          <Alert severity="info">Your unsaved changes are back. Save them, or cancel to discard them.</Alert>
        )}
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
          unsaved={unsaved}
          command={command}
          label={event ? 'Save changes' : 'Save draft'}
          backTo={event ? `/events/${event.id}` : '/events'}
        />
      </Stack>
    </Form>
  );
}
