import { Box } from '@mui/material';
import { TextInput } from 'react-admin';
import {
  colors,
  Command,
  idr,
  MAIN_BUTTON,
  NETWORK_NAMES,
  NetworkChips,
  Page,
  PagedTable,
  Pill,
  SIDE_BUTTON,
  TextLink,
  useNetworkFilters,
} from '../../kit/index.js';
import { ImportFeed } from '../networks/ImportFeed.jsx';
import { UndoImport } from '../networks/UndoImport.jsx';

const columns = [
  {
    label: 'Route',
    render: (route) => (
      <Box sx={{ borderLeft: 4, borderColor: route.color ?? colors.fieldEdge, pl: 1.25, fontWeight: 700 }}>
        {route.code}
      </Box>
    ),
  },
  { label: 'Name', render: (route) => route.name },
  {
    label: 'Fare now',
    numeric: true,
    render: (route) => (route.fareIdr === null ? 'Not set' : idr(route.fareIdr)),
  },
  {
    label: 'Status',
    render: (route) => (route.inService ? <Pill tone="good">In service</Pill> : <Pill>Suspended</Pill>),
  },
  {
    label: 'Codes',
    render: ({ networkCode, code }) => (
      <TextLink to={`/validators?${new URLSearchParams({ networkCode, routeCode: code })}`}>
        Validators
      </TextLink>
    ),
  },
];

const RouteInputs = () => (
  <>
    <TextInput source="name" label="Name" />
    <TextInput
      source="color"
      label="Colour"
      placeholder="#0072B2"
      helperText="Optional. Riders see it on the route map."
    />
  </>
);

function RouteActions({ route: { id, code, name, color, inService } }) {
  return (
    <>
      <Command
        endpoint="updateRoute"
        input={{ id }}
        label="Edit"
        title={`Edit route ${code}`}
        action="Save"
        defaults={{ name, color }}
        done="Route saved"
      >
        <RouteInputs />
      </Command>
      <Command
        endpoint="updateRoute"
        input={{ id, inService: !inService }}
        label={inService ? 'Suspend' : 'Resume'}
        title={`${inService ? 'Suspend' : 'Resume'} route ${code}?`}
        danger={inService}
        confirm={() =>
          inService
            ? 'It leaves the app, and its validators board nobody until you resume it.'
            : 'It returns to the app, and its validators work again.'
        }
        done={inService ? 'Route suspended' : 'Route resumed'}
      />
    </>
  );
}

export default function RoutesPage() {
  const [{ networkCode }, setFilters] = useNetworkFilters();

  return (
    <Page
      title="Routes"
      intro="Stops and maps come from a GTFS feed. A route added by hand can be boarded, but lists no stops."
      actions={
        <>
          <UndoImport networkCode={networkCode} button={SIDE_BUTTON} />
          <ImportFeed networkCode={networkCode} button={SIDE_BUTTON} />
          <Command
            endpoint="createRoute"
            input={{ networkCode }}
            label="Add route"
            title={`Add a route to ${NETWORK_NAMES[networkCode]}`}
            button={MAIN_BUTTON}
            done="Route added, with its first validator"
          >
            <TextInput
              source="code"
              label="Code"
              helperText="As shown on the bus, such as 1A. It cannot be changed."
              autoFocus
            />
            <RouteInputs />
          </Command>
        </>
      }
    >
      <NetworkChips value={networkCode} onChange={(code) => setFilters({ networkCode: code })} />
      <PagedTable
        label="Routes"
        endpoint="listRoutes"
        input={{ networkCode }}
        columns={columns}
        actions={(route) => <RouteActions route={route} />}
        empty="No routes yet. Import a GTFS feed, or add a route by hand."
      />
    </Page>
  );
}
