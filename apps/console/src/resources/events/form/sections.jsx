import { MAX_PACK_DAYS } from '@bus-ticket-running/rules';
import { useFormContext, useWatch } from 'react-hook-form';
import { BooleanInput, CheckboxGroupInput, SelectInput, TextInput } from 'react-admin';
import { useWholeList } from '../../../api/reads.js';
import { mayCall } from '../../../api/session.js';
import { ChoiceInput, CITY_NAMES, CoverInput, TimeZoneInput, toChoices } from '../../../kit/index.js';
import { DETAIL_NAMES, KIND_NAMES } from '../eventWording.jsx';
import { AmountInput, FormSection, SideBySide, TimeInput, useZone } from './fields.jsx';

const fixedByEntries = (event) =>
  event?.hasEntries && { readOnly: true, helperText: 'Fixed, now that runners have entered.' };

function OrganiserInput() {
  const { data: operators = [], isPending } = useWholeList('listOperators');
  return (
    <SelectInput
      source="organiserId"
      label="Organiser"
      isPending={isPending}
      choices={operators.filter(({ role }) => role === 'organiser')}
      optionText="displayName"
      translateChoice={false}
      emptyText="Admins only"
      helperText="The account that runs it and sees its entrants. Empty leaves it to admins."
    />
  );
}

const TimingInput = () =>
  useWatch({ name: 'kind' }) === 'race' && (
    <BooleanInput
      source="officiallyTimed"
      label="Officially timed"
      helperText="Only your results finish an entry and earn its points. Otherwise a run recorded in the app does too."
    />
  );

export const AboutSection = ({ event }) => (
  <FormSection title="About">
    <TextInput source="name" label="Name" autoFocus={!event} />
    <ChoiceInput
      source="kind"
      label="Kind"
      choices={KIND_NAMES}
      helperText="A race has timed results. A challenge is a distance to cover between two dates."
      {...fixedByEntries(event)}
    />
    <TimingInput />
    <TextInput source="description" label="Description" multiline minRows={3} helperText="Optional." />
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
      label="Latitude"
      inputMode="text"
      onPaste={takePair}
      helperText="Optional, such as -7.7956. You can paste both numbers from a map."
    />
  );
}

export const VenueSection = ({ event }) => (
  <FormSection title="Venue">
    <ChoiceInput
      source="city"
      label="City"
      choices={CITY_NAMES}
      helperText="It sets the clock: WITA in Bali and WIB in Jogja."
      {...fixedByEntries(event)}
    />
    <TimeZoneInput />
    <TextInput source="venueName" label="Venue name" helperText="Optional." />
    <SideBySide>
      <LatitudeInput />
      <AmountInput
        source="venueLng"
        label="Longitude"
        inputMode="text"
        helperText="With both, runners see the nearest bus stops."
      />
    </SideBySide>
  </FormSection>
);

export function DatesSection({ event }) {
  const moving = event?.hasEntries
    ? ' Entrants are told if their start changes; to move the whole event, use Postpone.'
    : '';
  return (
    <FormSection
      title="Dates"
      hint={`Every time is on the venue's clock, ${useZone().name}, wherever you are.${moving}`}
    >
      <SideBySide>
        <TimeInput source="startsAt" label="Starts" />
        <TimeInput source="endsAt" label="Ends" />
        <TimeInput
          source="registrationOpensAt"
          label="Registration opens"
          helperText="Empty opens it on publishing."
        />
        <TimeInput source="registrationClosesAt" label="Registration closes" />
      </SideBySide>
    </FormSection>
  );
}

export const QuestionsSection = () => (
  <FormSection
    title="Questions and waiver"
    hint="Every runner gives a shirt size and an emergency contact. Ask for more only if you need it."
  >
    <CheckboxGroupInput
      source="asks"
      label="Also ask for"
      choices={toChoices(DETAIL_NAMES)}
      translateChoice={false}
    />
    <AmountInput
      source="minAge"
      label="Minimum age"
      unit="years"
      helperText="Optional. Age on race day; runners are then asked for a birth date."
    />
    <TextInput
      source="waiverText"
      label="Waiver"
      multiline
      minRows={3}
      maxRows={14}
      helperText="Optional. Runners must accept it to enter."
    />
  </FormSection>
);

export const RefundsSection = ({ event }) => (
  <FormSection
    title="Refunds and waiting list"
    hint={
      event?.hasEntries &&
      'Runners have entered on these refund terms, so they can only become more generous.'
    }
  >
    <SideBySide>
      <AmountInput
        source="refundPercent"
        label="Refund on cancelling"
        unit="%"
        helperText="Of the fee. 0 means no refunds."
      />
      <TimeInput
        source="refundUntil"
        label="Refunds until"
        helperText="Empty means until registration closes."
      />
      <AmountInput
        source="offerHours"
        label="A waiting-list offer stands for"
        unit="hours"
        helperText="1 to 168. Then the next in line gets it."
      />
    </SideBySide>
  </FormSection>
);

export const PackSection = () => (
  <FormSection title="Race pack and free bus days">
    <SideBySide>
      <TimeInput source="packFrom" label="Collection from" helperText="Optional." />
      <TimeInput
        source="packUntil"
        label="Collection until"
        helperText={`Within ${MAX_PACK_DAYS} days of its start.`}
      />
    </SideBySide>
    <TextInput
      source="packDetails"
      label="Pack details"
      multiline
      minRows={2}
      helperText="Optional. Where to collect it, what to bring and what is inside."
    />
    <BooleanInput
      source="freeRides"
      label="Free bus rides with the BIB"
      helperText="Confirmed runners get a day ticket for each collection day and race day. Rides taken come off a refund. Bali and Jogja only."
    />
  </FormSection>
);
