import { BADGE_ICONS } from '@bus-ticket-running/contract';
import { BooleanInput, SelectInput, TextInput } from 'react-admin';
import { useRead } from '../../api/reads.js';
import {
  asLabel,
  Command,
  count,
  labelledChoices,
  Loaded,
  MAIN_BUTTON,
  Noted,
  Page,
  PublishedPill,
  Table,
  toChoices,
  WholeNumberInput,
} from '../../kit/index.js';

const CATCH_UP_POLL_MS = 2000;

const MEASURE_NAMES = {
  rides: 'Bus rides',
  networks: 'Networks ridden',
  km_run: 'Kilometres run',
  events_finished: 'Events finished',
  bookings: 'Bookings used',
};

const describeRule = ({ measure, threshold }) => `${MEASURE_NAMES[measure]}: ${count(threshold)} or more`;

const describeEffect = (badge) =>
  badge.published
    ? `${badge.name} goes to everyone who meets its rule, now or later, and they are told. It is not taken back if you change the rule again. ${describeRule(badge)}.`
    : `${badge.name} is hidden from riders, and nobody earns it.`;

const columns = [
  { label: 'Badge', render: ({ name, icon }) => <Noted note={`${asLabel(icon)} icon`}>{name}</Noted> },
  { label: 'Rule', render: describeRule },
  {
    label: 'Earned by',
    numeric: true,
    render: ({ holders, isCatchingUp }) => (
      <Noted note={isCatchingUp && 'Still awarding'}>{count(holders)}</Noted>
    ),
  },
  { label: 'Status', render: (badge) => <PublishedPill published={badge.published} /> },
];

const BadgeCommand = (props) => (
  <Command action="Save" confirm={describeEffect} done="Badge saved" {...props}>
    <TextInput source="name" label="Name" autoFocus />
    <SelectInput
      source="measure"
      label="Measure"
      choices={toChoices(MEASURE_NAMES)}
      translateChoice={false}
    />
    <WholeNumberInput source="threshold" label="Threshold" helperText="The badge is earned at this figure." />
    <SelectInput source="icon" label="Icon" choices={labelledChoices(BADGE_ICONS)} translateChoice={false} />
    <BooleanInput source="published" label="Published" helperText={false} />
  </Command>
);

const editButton = (badge) => (
  <BadgeCommand
    endpoint="updateBadge"
    input={{ id: badge.id }}
    label="Edit"
    title={`Edit ${badge.name}`}
    defaults={badge}
  />
);

const whileCatchingUp = ({ state }) =>
  state.data?.items.some((badge) => badge.isCatchingUp) && CATCH_UP_POLL_MS;

export default function BadgesPage() {
  const query = useRead('listAllBadges', {}, { refetchInterval: whileCatchingUp });
  return (
    <Page
      title="Badges"
      intro="A badge is earned when a rider's figure reaches its threshold. The app words the rule in the rider's language."
      actions={
        <BadgeCommand
          endpoint="createBadge"
          label="Add badge"
          defaults={{ measure: 'rides', icon: 'star', published: true }}
          button={MAIN_BUTTON}
        />
      }
    >
      <Loaded query={query}>
        {({ items }) => (
          <Table
            label="Badges"
            rows={items}
            columns={columns}
            actions={editButton}
            empty="There are no badges yet. Choose Add badge."
          />
        )}
      </Loaded>
    </Page>
  );
}
