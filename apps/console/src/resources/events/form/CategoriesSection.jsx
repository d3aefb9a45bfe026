import { MAX_CATEGORIES } from '@bus-ticket-running/contract';
import { formatBib } from '@bus-ticket-running/rules';
import { Button, FormHelperText, Typography } from '@mui/material';
import { InputHelperText, TextInput } from 'react-admin';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Panel, Row, RupiahInput, Section, t } from '../../../kit/index.js';
import { AmountInput, SideBySide, TimeInput } from './fields.jsx';
import { BLANK_CATEGORY } from './formValues.js';

function Category({ index, onRemove }) {
  const source = (name) => `categories.${index}.${name}`;
  const code = useWatch({ name: source('code') })
    ?.trim()
    .toUpperCase();
  const title = t('eventForm.categoryNumber', { number: index + 1 });
  return (
    <Panel role="group" aria-label={title} sx={{ pb: 1 }}>
      <Row sx={{ justifyContent: 'space-between', mb: 1 }}>
        <Typography variant="h3">{code || title}</Typography>
        {onRemove && (
          <Button size="small" color="error" onClick={onRemove}>
            {t('common.remove')}
          </Button>
        )}
      </Row>
      <SideBySide minWidth={160}>
        <TextInput
          source={source('code')}
          label={t('common.code')}
          autoComplete="off"
          helperText={t('eventForm.codeHelp', { firstBib: formatBib(code || '10K', 1) })}
        />
        <AmountInput
          source={source('distanceM')}
          label={t('common.distance')}
          unit={t('eventForm.km')}
          inputMode="decimal"
        />
        <RupiahInput source={source('feeIdr')} label={t('common.fee')} helperText={t('eventForm.feeHelp')} />
        <AmountInput source={source('quota')} label={t('common.quota')} unit={t('eventForm.places')} />
      </SideBySide>
      <SideBySide minWidth={240}>
        <TextInput
          source={source('name')}
          label={t('eventForm.categoryName')}
          helperText={t('eventForm.categoryNameHelp')}
        />
        <TimeInput
          source={source('startsAt')}
          label={t('eventForm.ownStart')}
          helperText={t('eventForm.ownStartHelp')}
        />
        <AmountInput
          source={source('cutOffMinutes')}
          label={t('common.cutOff')}
          unit={t('eventForm.minutes')}
          helperText={t('eventForm.optional')}
        />
      </SideBySide>
    </Panel>
  );
}

export function CategoriesSection() {
  const { fields, append, remove } = useFieldArray({ name: 'categories' });
  const problem = useFormState({ name: 'categories' }).errors.categories?.message;
  return (
    <Section title={t('common.categories')}>
      {fields.map(({ id }, index) => (
        <Category key={id} index={index} onRemove={fields.length > 1 && (() => remove(index))} />
      ))}
      {problem && (
        <FormHelperText error aria-invalid tabIndex={-1}>
          <InputHelperText error={problem} />
        </FormHelperText>
      )}
      {fields.length < MAX_CATEGORIES && (
        <Button onClick={() => append(BLANK_CATEGORY)} sx={{ alignSelf: 'start' }}>
          {t('eventForm.addCategory')}
        </Button>
      )}
    </Section>
  );
}
