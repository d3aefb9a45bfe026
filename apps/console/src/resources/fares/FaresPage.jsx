import { SelectInput } from 'react-admin';
import { useWholeList } from '../../api/reads.js';
import {
  Command,
  dateTime,
  idr,
  Loaded,
  MAIN_BUTTON,
  NETWORK_NAMES,
  NetworkChips,
  Page,
  RupiahInput,
  Table,
  useNetworkFilters,
} from '../../kit/index.js';
import { useRouteChoices } from '../routes/routeChoices.js';
import { ChangePill, describeStart, isPlanned, StartsOnInput } from './datedChanges.jsx';

const describeFare = (fareIdr) => (fareIdr === null ? 'the standard fare' : idr(fareIdr));

const columnsOf = (fares) => [
  { label: 'Applies to', render: (fare) => (fare.routeCode ? `Route ${fare.routeCode}` : 'Whole network') },
  {
    label: 'Fare',
    numeric: true,
    render: (fare) => (fare.fareIdr === null ? 'Standard fare' : idr(fare.fareIdr)),
  },
  { label: 'Starts', render: (fare) => dateTime(fare.startsAt, fare.networkCode) },
  {
    label: 'Status',
    render: (fare) => (
      <ChangePill
        change={fare}
        history={fares.filter((other) => other.routeCode === fare.routeCode).reverse()}
      />
    ),
  },
];

function ChangeFare({ networkCode }) {
  const routes = useRouteChoices(networkCode);
  const network = NETWORK_NAMES[networkCode];
  return (
    <Command
      endpoint="scheduleFare"
      input={{ networkCode }}
      label="Change a fare"
      title={`Change a ${network} fare`}
      action="Change fare"
      defaults={{ routeCode: null, fareIdr: null }}
      button={MAIN_BUTTON}
      confirm={({ routeCode, fareIdr, startsOn }) =>
        `A ride on ${routeCode ? `route ${routeCode}` : `every ${network} route without a fare of its own`} will cost ${describeFare(fareIdr)} ${describeStart(startsOn, networkCode)}.`
      }
      done="Fare change saved"
    >
      <SelectInput
        source="routeCode"
        label="Route"
        choices={routes}
        translateChoice={false}
        emptyText="Whole network"
        helperText="Empty changes the standard fare of the whole network."
      />
      <RupiahInput
        source="fareIdr"
        label="Fare"
        helperText="For a route, empty returns it to the standard fare."
      />
      <StartsOnInput networkCode={networkCode} />
    </Command>
  );
}

const dropButton = (fare) =>
  isPlanned(fare) && (
    <Command
      endpoint="cancelFare"
      input={{ id: fare.id }}
      label="Drop"
      title="Drop this fare change?"
      danger
      confirm={() =>
        `The change to ${describeFare(fare.fareIdr)} on ${dateTime(fare.startsAt, fare.networkCode)} will not happen.`
      }
      done="Fare change dropped"
    />
  );

export default function FaresPage() {
  const [{ networkCode }, setFilters] = useNetworkFilters();
  const fares = useWholeList('listFares', { networkCode });
  return (
    <Page
      title="Fares"
      intro="What one ride costs from the balance. A change starts on a date and never rewrites past trips."
      actions={<ChangeFare networkCode={networkCode} />}
    >
      <NetworkChips value={networkCode} onChange={(code) => setFilters({ networkCode: code })} />
      <Loaded query={fares}>
        {(rows) => (
          <Table
            label="Fares"
            rows={rows}
            columns={columnsOf(rows)}
            actions={rows.some(isPlanned) && dropButton}
            empty="No fare is set, so nobody can board yet. Choose Change a fare."
          />
        )}
      </Loaded>
    </Page>
  );
}
