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
  t,
  useNetworkFilters,
} from '../../kit/index.js';
import { useRouteChoices } from '../routes/routeChoices.js';

const sharedColumns = [
  {
    label: t('common.route'),
    render: (validator) => (
      <Noted note={validator.routeName}>
        <b>{validator.routeCode}</b>
      </Noted>
    ),
  },
  { label: t('validators.vehicleOrStop'), render: (validator) => validator.label },
  {
    label: t('validators.shortCode'),
    render: (validator) => (
      <Box component="code" sx={{ whiteSpace: 'nowrap' }}>
        {validator.shortCode}
      </Box>
    ),
  },
];
const fareColumn = {
  label: t('common.fareNow'),
  numeric: true,
  render: ({ fareIdr }) => (fareIdr === null ? t('common.notSet') : idr(fareIdr)),
};
const revokedColumn = {
  label: t('validators.revoked'),
  render: (validator) => dateTime(validator.revokedAt, validator.networkCode),
};

function sheetAddress(filters) {
  return `sheet?${new URLSearchParams(Object.entries(filters).filter(([, value]) => value))}`;
}

const validatorActions = ({ id, networkCode, routeCode, label, shortCode }) => (
  <>
    <Button size="small" component={Link} to={sheetAddress({ networkCode, routeCode, shortCode })}>
      {t('validators.print')}
    </Button>
    <Command
      endpoint="revokeValidator"
      input={{ id }}
      label={t('validators.revoke')}
      title={t('validators.revokeShortcode', { shortCode })}
      danger
      confirm={() => t('validators.revokeConfirm', { label, routeCode })}
      done={t('validators.validatorRevoked')}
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
      title={t('common.validators')}
      intro={t('validators.intro')}
      actions={
        <>
          <Button component={Link} to={sheetAddress({ networkCode, routeCode })} startIcon={<PrintIcon />}>
            {t('validators.printSheets')}
          </Button>
          <Command
            endpoint="createValidator"
            input={{ networkCode }}
            label={t('validators.addValidator')}
            title={t('validators.addANetworkValidator', { network: NETWORK_NAMES[networkCode] })}
            defaults={{ routeCode }}
            button={MAIN_BUTTON}
            done={t('validators.validatorAdded')}
            onDone={(validator) => setFilters({ routeCode: validator.routeCode, revoked: undefined })}
          >
            <SelectInput
              source="routeCode"
              label={t('common.route')}
              choices={routes}
              translateChoice={false}
              isRequired
            />
            <TextInput
              source="label"
              label={t('validators.vehicleOrStop')}
              helperText={t('validators.labelHelp')}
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
          label={t('common.status')}
          choices={{ false: t('validators.inUse'), true: t('validators.revoked') }}
          value={revoked}
          onChange={(value) => setFilters({ revoked: value })}
        />
        <SelectFilter
          label={t('common.route')}
          all={t('validators.allRoutes')}
          choices={routes}
          value={routeCode}
          onChange={(code) => setFilters({ routeCode: code })}
        />
      </FilterBar>
      <PagedTable
        label={t('common.validators')}
        endpoint="listValidators"
        input={{ networkCode, routeCode, revoked }}
        columns={[...sharedColumns, showsRevoked ? revokedColumn : fareColumn]}
        actions={!showsRevoked && validatorActions}
        empty={showsRevoked ? t('validators.noneHasBeenRevoked') : t('validators.empty')}
      />
    </Page>
  );
}
