import PrintIcon from '@mui/icons-material/PrintOutlined';
import { Box, Button } from '@mui/material';
import { SelectInput, TextInput } from 'react-admin';
import { Link } from 'react-router-dom';
import {
  Chips,
  Command,
  dateTime,
  FilterBar,
  idr,
  MAIN_BUTTON,
  NETWORK_NAMES,
  NetworkChips,
  Noted,
  Page,
  PagedTable,
  SelectFilter,
  useNetworkFilters,
} from '../../kit/index.js';
import { useRouteChoices } from '../routes/routeChoices.js';

const sharedColumns = [
  {
    label: 'Route',
    render: (validator) => (
      <Noted note={validator.routeName}>
        <b>{validator.routeCode}</b>
      </Noted>
    ),
  },
  { label: 'Vehicle or stop', render: (validator) => validator.label },
  {
    label: 'Short code',
    render: (validator) => (
      <Box component="code" sx={{ whiteSpace: 'nowrap' }}>
        {validator.shortCode}
      </Box>
    ),
  },
];
const fareColumn = {
  label: 'Fare now',
  numeric: true,
  render: ({ fareIdr }) => (fareIdr === null ? 'Not set' : idr(fareIdr)),
};
const revokedColumn = {
  label: 'Revoked',
  render: (validator) => dateTime(validator.revokedAt, validator.networkCode),
};

function sheetAddress(filters) {
  return `sheet?${new URLSearchParams(Object.entries(filters).filter(([, value]) => value))}`;
}

const validatorActions = ({ id, networkCode, routeCode, label, shortCode }) => (
  <>
    <Button size="small" component={Link} to={sheetAddress({ networkCode, routeCode, shortCode })}>
      Print
    </Button>
    <Command
      endpoint="revokeValidator"
      input={{ id }}
      label="Revoke"
      title={`Revoke ${shortCode}?`}
      danger
      confirm={() =>
        `The code of ${label} on route ${routeCode} stops boarding anyone, for good. Put up a new one first.`
      }
      done="Validator revoked"
    />
  </>
);

export default function ValidatorsPage() {
  const [{ networkCode, routeCode, revoked }, setFilters] = useNetworkFilters({
    routeCode: undefined,
    revoked: 'false',
  });
  const routes = useRouteChoices(networkCode);
  const showsRevoked = revoked === 'true';
  return (
    <Page
      title="Validators"
      intro="The printed codes that riders scan. Give each vehicle or stop its own, so that one can be revoked alone."
      actions={
        <>
          <Button component={Link} to={sheetAddress({ networkCode, routeCode })} startIcon={<PrintIcon />}>
            Print sheets
          </Button>
          <Command
            endpoint="createValidator"
            input={{ networkCode }}
            label="Add validator"
            title={`Add a ${NETWORK_NAMES[networkCode]} validator`}
            defaults={{ routeCode }}
            button={MAIN_BUTTON}
            done="Validator added"
            onDone={(validator) => setFilters({ routeCode: validator.routeCode, revoked: undefined })}
          >
            <SelectInput
              source="routeCode"
              label="Route"
              choices={routes}
              translateChoice={false}
              isRequired
            />
            <TextInput
              source="label"
              label="Vehicle or stop"
              helperText="Such as a number plate. It shows on the rider's proof."
            />
          </Command>
        </>
      }
    >
      <FilterBar>
        <NetworkChips
          value={networkCode}
          onChange={(code) => setFilters({ networkCode: code, routeCode: undefined })}
        />
        <Chips
          label="Status"
          choices={{ false: 'In use', true: 'Revoked' }}
          value={revoked}
          onChange={(value) => setFilters({ revoked: value })}
        />
        <SelectFilter
          label="Route"
          all="All routes"
          choices={routes}
          value={routeCode}
          onChange={(code) => setFilters({ routeCode: code })}
        />
      </FilterBar>
      <PagedTable
        label="Validators"
        endpoint="listValidators"
        input={{ networkCode, routeCode, revoked }}
        columns={[...sharedColumns, showsRevoked ? revokedColumn : fareColumn]}
        actions={!showsRevoked && validatorActions}
        empty={showsRevoked ? 'None has been revoked.' : 'No validator is in use here. Choose Add validator.'}
      />
    </Page>
  );
}
