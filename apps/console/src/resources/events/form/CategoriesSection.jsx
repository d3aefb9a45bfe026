import { MAX_CATEGORIES } from '@bus-ticket-running/contract';
import { formatBib } from '@bus-ticket-running/rules';
import { Button, FormHelperText, Typography } from '@mui/material';
import { InputHelperText, TextInput } from 'react-admin';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { Panel, Row, RupiahInput, Section } from '../../../kit/index.js';
import { AmountInput, SideBySide, TimeInput } from './fields.jsx';
import { BLANK_CATEGORY } from './formValues.js';

function Category({ index, onRemove }) {
  const source = (name) => `categories.${index}.${name}`;
  const code = useWatch({ name: source('code') })
    ?.trim()
    .toUpperCase();
  const title = `Category ${index + 1}`;
  return (
    <Panel role="group" aria-label={title} sx={{ pb: 1 }}>
      <Row sx={{ justifyContent: 'space-between', mb: 1 }}>
        <Typography variant="h3">{code || title}</Typography>
        {onRemove && (
          <Button size="small" color="error" onClick={onRemove}>
            Remove
          </Button>
        )}
      </Row>
      <SideBySide minWidth={160}>
        <TextInput
          source={source('code')}
          label="Code"
          autoComplete="off"
          helperText={`BIBs start at ${formatBib(code || '10K', 1)}.`}
        />
        <AmountInput source={source('distanceM')} label="Distance" unit="km" inputMode="decimal" />
        <RupiahInput source={source('feeIdr')} label="Fee" helperText="0 is free." />
        <AmountInput source={source('quota')} label="Quota" unit="places" />
      </SideBySide>
      <SideBySide minWidth={240}>
        <TextInput
          source={source('name')}
          label="Category name"
          helperText="Optional, such as Half marathon."
        />
        <TimeInput source={source('startsAt')} label="Own start" helperText="Empty starts with the event." />
        <AmountInput source={source('cutOffMinutes')} label="Cut-off" unit="minutes" helperText="Optional." />
      </SideBySide>
    </Panel>
  );
}

export function CategoriesSection() {
  const { fields, append, remove } = useFieldArray({ name: 'categories' });
  const problem = useFormState({ name: 'categories' }).errors.categories?.message;
  return (
    <Section title="Categories">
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
          Add category
        </Button>
      )}
    </Section>
  );
}
