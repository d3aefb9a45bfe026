import { isShipped } from '@bus-ticket-running/rules';
import { Stack, Typography } from '@mui/material';
import { useParams } from 'react-router-dom';
import { useRead } from '../../api/reads.js';
import {
  Columns,
  Command,
  count,
  counted,
  Cover,
  Figure,
  Loaded,
  MAIN_BUTTON,
  Noted,
  Page,
  Panel,
  PublishedPill,
  Section,
  SIDE_BUTTON,
  WholeNumberInput,
} from '../../kit/index.js';
import { RedemptionTable } from '../redemptions/RedemptionTable.jsx';
import { AddCodes } from './AddCodes.jsx';
import { REWARD_TYPE_NAMES, TermsInputs } from './rewardParts.jsx';

function describeChange(reward, change) {
  const size = Math.abs(change);
  if (isShipped(reward)) return `This ${change > 0 ? 'adds' : 'removes'} ${counted(size, 'unit')}.`;
  return change > 0
    ? `This makes up ${counted(size, 'code')} of our own, which you or your partner must honour.`
    : `This deletes ${counted(size, 'unused code')}, newest first.`;
}

function RewardActions({ reward }) {
  const { id, name, published, stock, costPoints } = reward;
  return (
    <>
      <Command
        endpoint="updateReward"
        input={{ id }}
        label="Edit"
        title="Edit reward"
        action="Save"
        defaults={reward}
        prepare={(values) => ({ ...values, published: undefined })}
        button={SIDE_BUTTON}
        asksToDiscard
        done="Reward saved"
      >
        <TermsInputs hasCodes={!isShipped(reward)} />
      </Command>
      <Command
        endpoint="changeStock"
        input={{ id }}
        label="Change stock"
        button={SIDE_BUTTON}
        confirm={({ change }) => describeChange(reward, change)}
        done="Stock changed"
      >
        <WholeNumberInput
          source="change"
          signed
          label={isShipped(reward) ? 'Units to add' : 'Codes to make up'}
          helperText={`A minus removes them. In stock now: ${count(stock)}.`}
          autoFocus
        />
      </Command>
      {!isShipped(reward) && <AddCodes reward={reward} />}
      <Command
        endpoint="updateReward"
        input={{ id, published: !published }}
        basedOn={{ costPoints }}
        label={published ? 'Hide' : 'Publish'}
        title={`${published ? 'Hide' : 'Publish'} ${name}?`}
        danger={published}
        button={published ? SIDE_BUTTON : MAIN_BUTTON}
        confirm={() =>
          published
            ? 'Nobody can redeem it any more. Redemptions already made stand.'
            : `Riders see it at once, for ${counted(costPoints, 'point')}, with ${count(stock)} in stock.`
        }
        done={published ? 'Reward hidden' : 'Reward published'}
      />
    </>
  );
}

function Presentation({ reward: { coverUrl, description, instructions } }) {
  if (!coverUrl && !description && !instructions) return null;
  return (
    <Panel>
      <Stack direction={{ xs: 'column', sm: 'row' }} gap={2.5} alignItems={{ sm: 'start' }}>
        {coverUrl && <Cover url={coverUrl} alt="The reward's picture" width={{ xs: '100%', sm: 220 }} />}
        <Typography component="div" sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
          <Noted note={instructions && `Beside the code: ${instructions}`}>{description}</Noted>
        </Typography>
      </Stack>
    </Panel>
  );
}

export default function RewardPage() {
  const query = useRead('getManagedReward', { id: useParams().id });
  const { data: reward } = query;
  return (
    <Page
      title={reward?.name ?? 'Reward'}
      back={{ to: '/rewards', label: 'Rewards' }}
      intro={
        reward && (
          <>
            {REWARD_TYPE_NAMES[reward.type]} <PublishedPill published={reward.published} />
          </>
        )
      }
      actions={reward && <RewardActions reward={reward} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            <Columns minWidth={140}>
              <Figure
                gold
                label="In stock"
                value={count(reward.stock)}
                note={isShipped(reward) ? 'Units' : 'Unused codes'}
              />
              <Figure label="Cost" value={count(reward.costPoints)} note="Points" />
              <Figure label="Redeemed" value={count(reward.redeemed)} note="Not counting cancelled" />
            </Columns>
            <Presentation reward={reward} />
            <Section title="Redemptions">
              <RedemptionTable input={{ rewardId: reward.id }} empty="Nobody has redeemed this yet." />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
