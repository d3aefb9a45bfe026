import { BooleanInput, CheckboxGroupInput, NumberInput, SelectInput, TextInput } from 'react-admin';
import { ChoiceInput, CITY_NAMES, TimeZoneInput, toChoices } from '../../kit/index.js';
import { CATEGORY_NAMES, SCENE_NAMES, WEEKDAY_NAMES } from './attractionWording.js';

const WEEKDAYS = toChoices(WEEKDAY_NAMES).map(({ id, name }) => ({ id: Number(id), name: name.slice(0, 3) }));

export const NEW_ATTRACTION = {
  city: 'jogja',
  timeZone: 'WIB',
  category: 'cultural',
  scene: 'gate',
  closedWeekdays: [],
};

/** The fields of these inputs, and no others, so that saving them cannot undo a photo or a withdrawal. */
export const detailsOf = ({ photos, published, ...details }) => details;

export function AttractionInputs({ hasSamplePrices }) {
  return (
    <>
      <TextInput source="name" label="Name" autoFocus />
      <ChoiceInput source="city" label="City" choices={CITY_NAMES} />
      <TimeZoneInput />
      <ChoiceInput source="category" label="Category" choices={CATEGORY_NAMES} />
      <TextInput source="description" label="Description" multiline minRows={3} />
      <NumberInput source="lat" label="Latitude" helperText="Such as -7.7956." />
      <NumberInput source="lng" label="Longitude" helperText="Such as 110.3695." />
      <TextInput
        source="hours"
        label="Opening hours"
        helperText="As visitors read them, such as 08:00–17:00."
      />
      <TextInput
        source="lastEntry"
        type="time"
        label="Last entry"
        slotProps={{ inputLabel: { shrink: true } }}
        helperText="Sales for the same day stop then; at midnight if empty."
      />
      <CheckboxGroupInput
        source="closedWeekdays"
        label="Closed every"
        choices={WEEKDAYS}
        translateChoice={false}
        helperText="Bookings already made for such a day stand. To refund them, close their date."
      />
      <SelectInput
        source="scene"
        label="Cover art"
        choices={toChoices(SCENE_NAMES)}
        translateChoice={false}
        isRequired
        helperText="Drawn by the app while there is no photo."
      />
      {hasSamplePrices && <BooleanInput source="hasSamplePrices" label="Mark the prices as samples" />}
    </>
  );
}
