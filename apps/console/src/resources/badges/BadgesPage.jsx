import { BADGE_ICONS } from '@bus-ticket-running/contract';
import { BooleanInput, SelectInput, TextInput } from 'react-admin';
import { useRead } from '../../api/reads.js';
import {
  Command,
  count,
  labelledChoices,
  Loaded,
  MAIN_BUTTON,
  nameOfCode,
  Noted,
  Page,
  PublishedPill,
  t,
  Table,
  toChoices,
  WholeNumberInput,
} from '../../kit/index.js';

const CATCH_UP_POLL_MS = 2000;

const MEASURE_NAMES = {
  rides: t('badges.busRides'),
  networks: t('badges.networksRidden'),
  km_run: t('badges.kilometresRun'),
  events_finished: t('badges.eventsFinished'),
  bookings: t('badges.bookingsUsed'),
};

const describeRule = ({ measure, threshold }) =>
  t('badges.ruleText', { measure: MEASURE_NAMES[measure], threshold: count(threshold) });

const describeEffect = (badge) =>
  badge.published
    ? t('badges.publishConfirm', { name: badge.name, rule: describeRule(badge) })
    : t('badges.hideConfirm', { name: badge.name });

const columns = [
  {
    label: t('badges.badge'),
    render: ({ name, icon }) => (
      <Noted note={t('badges.iconNamed', { icon: nameOfCode(icon) })}>{name}</Noted>
    ),
  },
  { label: t('badges.rule'), render: describeRule },
  {
    label: t('badges.earnedBy'),
    numeric: true,
    render: ({ holders, isCatchingUp }) => (
      <Noted note={isCatchingUp && t('badges.stillAwarding')}>{count(holders)}</Noted>
    ),
  },
  { label: t('common.status'), render: (badge) => <PublishedPill published={badge.published} /> },
];

const BadgeCommand = (props) => (
  <Command action={t('common.save')} confirm={describeEffect} done={t('badges.badgeSaved')} {...props}>
    <TextInput source="name" label={t('common.name')} autoFocus />
    <SelectInput
      source="measure"
      label={t('badges.measure')}
      choices={toChoices(MEASURE_NAMES)}
      translateChoice={false}
    />
    <WholeNumberInput
      source="threshold"
      label={t('badges.threshold')}
      helperText={t('badges.thresholdHelp')}
    />
    <SelectInput
      source="icon"
      label={t('badges.icon')}
      choices={labelledChoices(BADGE_ICONS)}
      translateChoice={false}
    />
    <BooleanInput source="published" label={t('common.published')} helperText={false} />
  </Command>
);

const editButton = (badge) => (
  <BadgeCommand
    endpoint="updateBadge"
    input={{ id: badge.id }}
    label={t('common.edit')}
    title={t('common.editName', { name: badge.name })}
    defaults={badge}
  />
);

const whileCatchingUp = ({ state }) =>
  state.data?.items.some((badge) => badge.isCatchingUp) && CATCH_UP_POLL_MS;

export default function BadgesPage() {
  const query = useRead('listAllBadges', {}, { refetchInterval: whileCatchingUp });
  return (
    <Page
      title={t('badges.badges')}
      intro={t('badges.intro')}
      actions={
        <BadgeCommand
          endpoint="createBadge"
          label={t('badges.addBadge')}
          defaults={{ measure: 'rides', icon: 'star', published: true }}
          button={MAIN_BUTTON}
        />
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <Table
            label={t('badges.badges')}
            rows={items}
            columns={columns}
            actions={editButton}
            empty={t('badges.empty')}
          />
        )}
      </Loaded>
    </Page>
  );
}
