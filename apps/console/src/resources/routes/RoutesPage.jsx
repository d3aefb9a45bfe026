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
  t,
  TextLink,
  useNetworkFilters,
} from '../../kit/index.js';
import { ImportFeed } from '../networks/ImportFeed.jsx';
import { UndoImport } from '../networks/UndoImport.jsx';

const columns = [
  {
    label: t('common.route'),
    render: (route) => (
      <Box sx={{ borderLeft: 4, borderColor: route.color ?? colors.fieldEdge, pl: 1.25, fontWeight: 700 }}>
        {route.code}
      </Box>
    ),
  },
  { label: t('common.name'), render: (route) => route.name },
  {
    label: t('common.fareNow'),
    numeric: true,
    render: (route) => (route.fareIdr === null ? t('common.notSet') : idr(route.fareIdr)),
  },
  {
    label: t('common.status'),
    render: (route) =>
      route.inService ? (
        <Pill tone="good">{t('routes.inService')}</Pill>
      ) : (
        <Pill>{t('common.suspended')}</Pill>
      ),
  },
  {
    label: t('common.codes'),
    render: ({ networkCode, code }) => (
      <TextLink to={`/validators?${new URLSearchParams({ networkCode, routeCode: code })}`}>
        {t('common.validators')}
      </TextLink>
    ),
  },
];

const RouteInputs = () => (
  <>
    <TextInput source="name" label={t('common.name')} />
    <TextInput
      source="color"
      label={t('routes.colour')}
      placeholder="#0072B2"
      helperText={t('routes.colourHelp')}
    />
  </>
);

function RouteActions({ route: { id, code, name, color, inService } }) {
  return (
    <>
      <Command
        endpoint="updateRoute"
        input={{ id }}
        label={t('common.edit')}
        title={t('routes.editRouteCode', { code })}
        action={t('common.save')}
        defaults={{ name, color }}
        done={t('routes.routeSaved')}
      >
        <RouteInputs />
      </Command>
      <Command
        endpoint="updateRoute"
        input={{ id, inService: !inService }}
        label={inService ? t('common.suspend') : t('routes.resume')}
        title={inService ? t('routes.suspendTitle', { code }) : t('routes.resumeTitle', { code })}
        danger={inService}
        confirm={() => (inService ? t('routes.suspendConfirm') : t('routes.resumeConfirm'))}
        done={inService ? t('routes.routeSuspended') : t('routes.routeResumed')}
      />
    </>
  );
}

export default function RoutesPage() {
  const [{ networkCode }, setFilters] = useNetworkFilters();

  return (
    <Page
      title={t('common.routes')}
      intro={t('routes.intro')}
      actions={
        <>
          <UndoImport networkCode={networkCode} button={SIDE_BUTTON} />
          <ImportFeed networkCode={networkCode} button={SIDE_BUTTON} />
          <Command
            endpoint="createRoute"
            input={{ networkCode }}
            label={t('routes.addRoute')}
            title={t('routes.addTitle', { network: NETWORK_NAMES[networkCode] })}
            button={MAIN_BUTTON}
            done={t('routes.added')}
          >
            <TextInput source="code" label={t('common.code')} helperText={t('routes.codeHelp')} autoFocus />
            <RouteInputs />
          </Command>
        </>
      }
    >
      <NetworkChips value={networkCode} onChange={(code) => setFilters({ networkCode: code })} />
      <PagedTable
        label={t('common.routes')}
        endpoint="listRoutes"
        input={{ networkCode }}
        columns={columns}
        actions={(route) => <RouteActions route={route} />}
        empty={t('routes.empty')}
      />
    </Page>
  );
}
