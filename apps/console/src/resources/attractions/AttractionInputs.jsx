import { BooleanInput, CheckboxGroupInput, NumberInput, SelectInput, TextInput } from 'react-admin';
import { ChoiceInput, CITY_NAMES, t, TimeZoneInput, toChoices } from '../../kit/index.js';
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
      <TextInput source="name" label={t('common.name')} autoFocus />
      <ChoiceInput source="city" label={t('common.city')} choices={CITY_NAMES} />
      <TimeZoneInput />
      <ChoiceInput source="category" label={t('common.category')} choices={CATEGORY_NAMES} />
      <TextInput source="description" label={t('common.description')} multiline minRows={3} />
      <NumberInput source="lat" label={t('common.latitude')} helperText={t('attractions.latitudeHelp')} />
      <NumberInput source="lng" label={t('common.longitude')} helperText={t('attractions.longitudeHelp')} />
      <TextInput
        source="hours"
        label={t('attractions.openingHours')}
        helperText={t('attractions.openingHoursHelp')}
      />
      <TextInput
        source="lastEntry"
        type="time"
        label={t('attractions.lastEntry')}
        slotProps={{ inputLabel: { shrink: true } }}
        helperText={t('attractions.lastEntryHelp')}
      />
      <CheckboxGroupInput
        source="closedWeekdays"
        label={t('attractions.closedEvery')}
        choices={WEEKDAYS}
        translateChoice={false}
        helperText={t('attractions.closedEveryHelp')}
      />
      <SelectInput
        source="scene"
        label={t('attractions.coverArt')}
        choices={toChoices(SCENE_NAMES)}
        translateChoice={false}
        isRequired
        helperText={t('attractions.coverArtHelp')}
      />
      {hasSamplePrices && <BooleanInput source="hasSamplePrices" label={t('attractions.markAsSamples')} />}
    </>
  );
}
