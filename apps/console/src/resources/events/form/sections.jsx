import { MAX_PACK_DAYS } from '@bus-ticket-running/rules';
import { useFormContext, useWatch } from 'react-hook-form';
import { BooleanInput, CheckboxGroupInput, SelectInput, TextInput } from 'react-admin';
import { useWholeList } from '../../../api/reads.js';
import { mayCall } from '../../../api/session.js';
import { ChoiceInput, CITY_NAMES, CoverInput, t, TimeZoneInput, toChoices } from '../../../kit/index.js';
import { DETAIL_NAMES, KIND_NAMES } from '../eventWording.jsx';
import { AmountInput, FormSection, SideBySide, TimeInput, useZone } from './fields.jsx';

const fixedByEntries = (event) => event?.hasEntries && { readOnly: true, helperText: t('eventForm.fixed') };

function OrganiserInput() {
  const { data: operators = [], isPending } = useWholeList('listOperators');
  return (
    <SelectInput
      source="organiserId"
      label={t('common.organiser')}
      isPending={isPending}
      choices={operators.filter(({ role }) => role === 'organiser')}
      optionText="displayName"
      translateChoice={false}
      emptyText={t('eventForm.adminsOnly')}
      helperText={t('eventForm.organiserHelp')}
    />
  );
}

const TimingInput = () =>
  useWatch({ name: 'kind' }) === 'race' && (
    <BooleanInput
      source="officiallyTimed"
      label={t('eventForm.officiallyTimed')}
      helperText={t('eventForm.timedHelp')}
    />
  );

export const AboutSection = ({ event }) => (
  <FormSection title={t('common.about')}>
    <TextInput source="name" label={t('common.name')} autoFocus={!event} />
    <ChoiceInput
      source="kind"
      label={t('common.kind')}
      choices={KIND_NAMES}
      helperText={t('eventForm.kindHelp')}
      {...fixedByEntries(event)}
    />
    <TimingInput />
    <TextInput
      source="description"
      label={t('common.description')}
      multiline
      minRows={3}
      helperText={t('eventForm.optional')}
    />
    {mayCall('listOperators') && <OrganiserInput />}
    <CoverInput />
  </FormSection>
);

/** A map copies a position as `-7.7956, 110.3695`, which fills both fields. */
function LatitudeInput() {
  const { setValue } = useFormContext();
  function takePair(event) {
    const [isPair, lat, lng] =
      /^\s*(-?\d+\.\d+),\s*(-?\d+\.\d+)\s*$/.exec(event.clipboardData.getData('text')) ?? [];
    if (!isPair) return;
    event.preventDefault();
    setValue('venueLat', lat, { shouldValidate: true });
    setValue('venueLng', lng, { shouldValidate: true });
  }
  return (
    <AmountInput
      source="venueLat"
      label={t('common.latitude')}
      inputMode="text"
      onPaste={takePair}
      helperText={t('eventForm.latitudeHelp')}
    />
  );
}

export const VenueSection = ({ event }) => (
  <FormSection title={t('eventForm.venue')}>
    <ChoiceInput
      source="city"
      label={t('common.city')}
      choices={CITY_NAMES}
      helperText={t('eventForm.cityHelp')}
      {...fixedByEntries(event)}
    />
    <TimeZoneInput />
    <TextInput source="venueName" label={t('eventForm.venueName')} helperText={t('eventForm.optional')} />
    <SideBySide>
      <LatitudeInput />
      <AmountInput
        source="venueLng"
        label={t('common.longitude')}
        inputMode="text"
        helperText={t('eventForm.longitudeHelp')}
      />
    </SideBySide>
  </FormSection>
);

export function DatesSection({ event }) {
  const moving = event?.hasEntries ? t('eventForm.movingHint') : '';
  return (
    <FormSection
      title={t('eventForm.dates')}
      hint={t('eventForm.datesHint', { zone: useZone().name, moving })}
    >
      <SideBySide>
        <TimeInput source="startsAt" label={t('common.starts')} />
        <TimeInput source="endsAt" label={t('common.ends')} />
        <TimeInput
          source="registrationOpensAt"
          label={t('common.registrationOpens')}
          helperText={t('eventForm.opensHelp')}
        />
        <TimeInput source="registrationClosesAt" label={t('common.registrationCloses')} />
      </SideBySide>
    </FormSection>
  );
}

export const QuestionsSection = () => (
  <FormSection title={t('eventForm.questionsAndWaiver')} hint={t('eventForm.questionsHint')}>
    <CheckboxGroupInput
      source="asks"
      label={t('eventForm.alsoAskFor')}
      choices={toChoices(DETAIL_NAMES)}
      translateChoice={false}
    />
    <AmountInput
      source="minAge"
      label={t('common.minimumAge')}
      unit={t('eventForm.years')}
      helperText={t('eventForm.minimumAgeHelp')}
    />
    <TextInput
      source="waiverText"
      label={t('common.waiver')}
      multiline
      minRows={3}
      maxRows={14}
      helperText={t('eventForm.waiverHelp')}
    />
  </FormSection>
);

export const RefundsSection = ({ event }) => (
  <FormSection
    title={t('eventForm.refundsAndWaitingList')}
    hint={event?.hasEntries && t('eventForm.termsFixedHint')}
  >
    <SideBySide>
      <AmountInput
        source="refundPercent"
        label={t('eventForm.refundOnCancelling')}
        unit="%"
        helperText={t('eventForm.refundHelp')}
      />
      <TimeInput
        source="refundUntil"
        label={t('eventForm.refundsUntil')}
        helperText={t('eventForm.refundsUntilHelp')}
      />
      <AmountInput
        source="offerHours"
        label={t('eventForm.offerHours')}
        unit={t('eventForm.hours')}
        helperText={t('eventForm.offerHoursHelp')}
      />
    </SideBySide>
  </FormSection>
);

export const PackSection = () => (
  <FormSection title={t('eventForm.packAndBus')}>
    <SideBySide>
      <TimeInput
        source="packFrom"
        label={t('eventForm.collectionFrom')}
        helperText={t('eventForm.optional')}
      />
      <TimeInput
        source="packUntil"
        label={t('eventForm.collectionUntil')}
        helperText={t('eventForm.collectionUntilHelp', { maxPackDays: MAX_PACK_DAYS })}
      />
    </SideBySide>
    <TextInput
      source="packDetails"
      label={t('eventForm.packDetails')}
      multiline
      minRows={2}
      helperText={t('eventForm.packDetailsHelp')}
    />
    <BooleanInput
      source="freeRides"
      label={t('eventForm.freeRides')}
      helperText={t('eventForm.freeRidesHelp')}
    />
  </FormSection>
);
