import { isShipped } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { FormDataConsumer } from 'react-admin';
import { Navigate } from 'react-router-dom';
import {
  Chips,
  ChoiceInput,
  Command,
  count,
  MAIN_BUTTON,
  Noted,
  Page,
  PagedTable,
  Pill,
  PublishedPill,
  t,
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { REWARD_TYPE_NAMES, TermsInputs } from './rewardParts.jsx';

const columns = [
  {
    label: t('common.reward'),
    render: (reward) => (
      <Noted note={REWARD_TYPE_NAMES[reward.type]}>
        <TextLink to={reward.id}>{reward.name}</TextLink>
      </Noted>
    ),
  },
  { label: t('common.points'), numeric: true, render: (reward) => count(reward.costPoints) },
  {
    label: t('rewards.inStock'),
    numeric: true,
    render: ({ stock }) => (stock > 0 ? count(stock) : <Pill tone="bad">{t('common.none')}</Pill>),
  },
  { label: t('rewards.redeemed'), numeric: true, render: (reward) => count(reward.redeemed) },
  { label: t('common.status'), render: (reward) => <PublishedPill published={reward.published} /> },
];

export default function RewardsPage() {
  const [{ type }, setFilters] = useFilters({ type: undefined });
  // Leaving waits for the dialog to close, or its guard would ask about discarding what was just saved.
  const [added, setAdded] = useState(null);
  if (added) return <Navigate to={added.id} />;
  return (
    <Page
      title={t('rewards.rewards')}
      intro={t('rewards.intro')}
      actions={
        <Command
          endpoint="createReward"
          label={t('rewards.addReward')}
          action={t('rewards.saveAsHidden')}
          defaults={{ type: type ?? 'merch' }}
          button={MAIN_BUTTON}
          asksToDiscard
          done={t('rewards.added')}
          onDone={setAdded}
        >
          <ChoiceInput source="type" label={t('common.type')} choices={REWARD_TYPE_NAMES} />
          <FormDataConsumer>
            {({ formData }) => <TermsInputs hasCodes={!isShipped(formData)} />}
          </FormDataConsumer>
        </Command>
      }
    >
      <Chips
        label={t('common.type')}
        all={t('common.all')}
        choices={REWARD_TYPE_NAMES}
        value={type}
        onChange={(chosen) => setFilters({ type: chosen })}
      />
      <PagedTable
        label={t('rewards.rewards')}
        endpoint="listAllRewards"
        input={{ type }}
        columns={columns}
        empty={t('rewards.empty')}
      />
    </Page>
  );
}
