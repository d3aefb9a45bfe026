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
  t,
  WholeNumberInput,
} from '../../kit/index.js';
import { RedemptionTable } from '../redemptions/RedemptionTable.jsx';
import { AddCodes } from './AddCodes.jsx';
import { REWARD_TYPE_NAMES, TermsInputs } from './rewardParts.jsx';

function describeChange(reward, change) {
  const size = Math.abs(change);
  if (isShipped(reward))
    return t(change > 0 ? 'rewards.addUnitsConfirm' : 'rewards.removeUnitsConfirm', {
      units: counted(size, 'unit'),
    });
  return change > 0
    ? t('rewards.makeCodesConfirm', { codes: counted(size, 'code') })
    : t('rewards.deleteCodesConfirm', { codes: counted(size, 'unusedCode') });
}

function RewardActions({ reward }) {
  const { id, name, published, stock, costPoints } = reward;
  return (
    <>
      <Command
        endpoint="updateReward"
        input={{ id }}
        label={t('common.edit')}
        title={t('rewards.editReward')}
        action={t('common.save')}
        defaults={reward}
        prepare={(values) => ({ ...values, published: undefined })}
        button={SIDE_BUTTON}
        asksToDiscard
        done={t('rewards.rewardSaved')}
      >
        <TermsInputs hasCodes={!isShipped(reward)} />
      </Command>
      <Command
        endpoint="changeStock"
        input={{ id }}
        label={t('rewards.changeStock')}
        button={SIDE_BUTTON}
        confirm={({ change }) => describeChange(reward, change)}
        done={t('rewards.stockChanged')}
      >
        <WholeNumberInput
          source="change"
          signed
          label={isShipped(reward) ? t('rewards.unitsToAdd') : t('rewards.codesToMakeUp')}
          helperText={t('rewards.stockHelp', { stock: count(stock) })}
          autoFocus
        />
      </Command>
      {!isShipped(reward) && <AddCodes reward={reward} />}
      <Command
        endpoint="updateReward"
        input={{ id, published: !published }}
        basedOn={{ costPoints }}
        label={published ? t('rewards.hide') : t('common.publish')}
        title={`${published ? t('rewards.hide') : t('common.publish')} ${name}?`}
        danger={published}
        button={published ? SIDE_BUTTON : MAIN_BUTTON}
        confirm={() =>
          published
            ? t('rewards.hideConfirm')
            : t('rewards.publishConfirm', { points: counted(costPoints, 'point'), stock: count(stock) })
        }
        done={published ? t('rewards.rewardHidden') : t('rewards.rewardPublished')}
      />
    </>
  );
}

function Presentation({ reward: { coverUrl, description, instructions } }) {
  if (!coverUrl && !description && !instructions) return null;
  return (
    <Panel>
      <Stack direction={{ xs: 'column', sm: 'row' }} gap={2.5} alignItems={{ sm: 'start' }}>
        {coverUrl && (
          <Cover url={coverUrl} alt={t('rewards.theRewardsPicture')} width={{ xs: '100%', sm: 220 }} />
        )}
        <Typography component="div" sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
          <Noted note={instructions && t('rewards.besideCode', { instructions })}>{description}</Noted>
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
      title={reward?.name ?? t('common.reward')}
      back={{ to: '/rewards', label: t('rewards.rewards') }}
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
                label={t('rewards.inStock')}
                value={count(reward.stock)}
                note={isShipped(reward) ? t('rewards.units') : t('rewards.unusedCodes')}
              />
              <Figure label={t('rewards.cost')} value={count(reward.costPoints)} note={t('common.points')} />
              <Figure
                label={t('rewards.redeemed')}
                value={count(reward.redeemed)}
                note={t('rewards.notCountingCancelled')}
              />
            </Columns>
            <Presentation reward={reward} />
            <Section title={t('common.redemptions')}>
              <RedemptionTable input={{ rewardId: reward.id }} empty={t('rewards.noRedemptions')} />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
