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
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { REWARD_TYPE_NAMES, TermsInputs } from './rewardParts.jsx';

const columns = [
  {
    label: 'Reward',
    render: (reward) => (
      <Noted note={REWARD_TYPE_NAMES[reward.type]}>
        <TextLink to={reward.id}>{reward.name}</TextLink>
      </Noted>
    ),
  },
  { label: 'Points', numeric: true, render: (reward) => count(reward.costPoints) },
  {
    label: 'In stock',
    numeric: true,
    render: ({ stock }) => (stock > 0 ? count(stock) : <Pill tone="bad">None</Pill>),
  },
  { label: 'Redeemed', numeric: true, render: (reward) => count(reward.redeemed) },
  { label: 'Status', render: (reward) => <PublishedPill published={reward.published} /> },
];

export default function RewardsPage() {
  const [{ type }, setFilters] = useFilters({ type: undefined });
  // Leaving waits for the dialog to close, or its guard would ask about discarding what was just saved.
  const [added, setAdded] = useState(null);
  if (added) return <Navigate to={added.id} />;
  return (
    <Page
      title="Rewards"
      intro="What riders can spend points on. Open one to stock it, change it or publish it."
      actions={
        <Command
          endpoint="createReward"
          label="Add reward"
          action="Save as hidden"
          defaults={{ type: type ?? 'merch' }}
          button={MAIN_BUTTON}
          asksToDiscard
          done="Saved. Add stock, then publish it."
          onDone={setAdded}
        >
          <ChoiceInput source="type" label="Type" choices={REWARD_TYPE_NAMES} />
          <FormDataConsumer>
            {({ formData }) => <TermsInputs hasCodes={!isShipped(formData)} />}
          </FormDataConsumer>
        </Command>
      }
    >
      <Chips
        label="Type"
        all="All"
        choices={REWARD_TYPE_NAMES}
        value={type}
        onChange={(chosen) => setFilters({ type: chosen })}
      />
      <PagedTable
        label="Rewards"
        endpoint="listAllRewards"
        input={{ type }}
        columns={columns}
        empty="There are no rewards here yet. Choose Add reward."
      />
    </Page>
  );
}
