import { BLOOD_TYPES, EXTRA_DETAILS, GENDERS, SHIRT_SIZES } from '@bus-ticket-running/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../components/forms/ChoiceField';
import Text from '../../../components/basics/Text';
import TextField from '../../../components/forms/TextField';
import { readBirthDate, showBirthDate } from './birthDates';

const BIB_NAME_LENGTH = 16;

/** A form's starting values: what every event needs and what this one asks, from `known` where it has them. */
export const detailsFor = (event, known) =>
  Object.fromEntries(
    [
      'runnerName',
      'shirtSize',
      ...EXTRA_DETAILS.filter((name) => event.asks.includes(name)),
      'emergencyName',
      'emergencyPhone',
    ].map((name) => [name, known?.[name] ?? '']),
  );

export default function RunnerFields({ event, control }) {
  const { t } = useTranslation();
  const field = (name) => ({ control, name, label: t(`events.details.${name}`) });
  const asks = (name) => event.asks.includes(name);

  return (
    <>
      <TextField {...field('runnerName')} autoCapitalize="words" autoCorrect={false} />
      <ChoiceField
        {...field('shirtSize')}
        layout="fill"
        options={SHIRT_SIZES.map((value) => ({ value, label: value }))}
      />
      {asks('bibName') && (
        <TextField
          {...field('bibName')}
          hint={t('events.register.bibNameHint', { most: BIB_NAME_LENGTH })}
          maxLength={BIB_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      {asks('birthDate') && <BirthDateField {...field('birthDate')} minAge={event.minAge} />}
      {asks('gender') && (
        <ChoiceField
          {...field('gender')}
          layout="fill"
          options={GENDERS.map((value) => ({ value, label: t(`events.genders.${value}`) }))}
        />
      )}
      {asks('bloodType') && (
        <ChoiceField
          {...field('bloodType')}
          options={BLOOD_TYPES.map((value) => ({ value, label: t(`events.bloodTypes.${value}`) }))}
        />
      )}
      <TextField {...field('emergencyName')} autoCapitalize="words" autoComplete="off" autoCorrect={false} />
      <TextField
        {...field('emergencyPhone')}
        hint={t('events.register.emergencyHint')}
        inputMode="tel"
        autoComplete="off"
        placeholder="0812…"
      />
      <Text variant="caption" tone="faint">
        {t('events.register.privacy')}
      </Text>
    </>
  );
}

function BirthDateField({ minAge, ...props }) {
  const { t } = useTranslation();
  const { field } = useController(props);
  return (
    <TextField
      {...props}
      hint={minAge && t('events.register.minAge', { age: minAge })}
      placeholder={t('events.register.birthDatePattern')}
      inputMode="numeric"
      value={showBirthDate(field.value)}
      onChangeText={(typed) => field.onChange(readBirthDate(typed))}
    />
  );
}
