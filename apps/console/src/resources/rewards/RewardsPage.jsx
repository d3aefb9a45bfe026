import { isShipped } from '@bus-ticket-running/rules';
import { FormDataConsumer } from 'react-admin';
import { useNavigate } from 'react-router-dom';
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
  TextLink,
  useFilters,
} from '../../kit/index.js';
import { PublishedPill, REWARD_TYPE_NAMES, TermsInputs } from './rewardParts.jsx';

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
  const navigate = useNavigate();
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
          onDone={({ id }) => navigate(id)}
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
