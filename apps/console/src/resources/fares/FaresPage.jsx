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
  t,
  Table,
  useNetworkFilters,
} from '../../kit/index.js';
import { useRouteChoices } from '../routes/routeChoices.js';
import { ChangePill, describeStart, isPlanned, StartsOnInput } from './datedChanges.jsx';

const describeFare = (fareIdr) => (fareIdr === null ? t('fares.theStandardFare') : idr(fareIdr));

const columnsOf = (fares) => [
  {
    label: t('fares.appliesTo'),
    render: (fare) =>
      fare.routeCode ? t('common.routeNamed', { routeCode: fare.routeCode }) : t('fares.wholeNetwork'),
  },
  {
    label: t('common.fare'),
    numeric: true,
    render: (fare) => (fare.fareIdr === null ? t('common.standardFare') : idr(fare.fareIdr)),
  },
  { label: t('common.starts'), render: (fare) => dateTime(fare.startsAt, fare.networkCode) },
  {
    label: t('common.status'),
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
      label={t('fares.changeAFare')}
      title={t('fares.changeANetworkFare', { network })}
      action={t('fares.changeFare')}
      defaults={{ routeCode: null, fareIdr: null }}
      button={MAIN_BUTTON}
      confirm={({ routeCode, fareIdr, startsOn }) =>
        t('fares.changeConfirm', {
          routes: routeCode ? t('fares.oneRoute', { routeCode }) : t('fares.everyRoute', { network }),
          fare: describeFare(fareIdr),
          start: describeStart(startsOn, networkCode),
        })
      }
      done={t('fares.fareChangeSaved')}
    >
      <SelectInput
        source="routeCode"
        label={t('common.route')}
        choices={routes}
        translateChoice={false}
        emptyText={t('fares.wholeNetwork')}
        helperText={t('fares.routeHelp')}
      />
      <RupiahInput source="fareIdr" label={t('common.fare')} helperText={t('fares.fareHelp')} />
      <StartsOnInput networkCode={networkCode} />
    </Command>
  );
}

const dropButton = (fare) =>
  isPlanned(fare) && (
    <Command
      endpoint="cancelFare"
      input={{ id: fare.id }}
      label={t('common.drop')}
      title={t('fares.dropThisFareChange')}
      danger
      confirm={() =>
        t('fares.dropConfirm', {
          fare: describeFare(fare.fareIdr),
          startsAt: dateTime(fare.startsAt, fare.networkCode),
        })
      }
      done={t('fares.fareChangeDropped')}
    />
  );

export default function FaresPage() {
  const [{ networkCode }, setFilters] = useNetworkFilters();
  const fares = useWholeList('listFares', { networkCode });
  return (
    <Page
      title={t('common.fares')}
      intro={t('fares.intro')}
      actions={<ChangeFare networkCode={networkCode} />}
    >
      <NetworkChips value={networkCode} onChange={(code) => setFilters({ networkCode: code })} />
      <Loaded query={fares}>
        {(rows) => (
          <Table
            label={t('common.fares')}
            rows={rows}
            columns={columnsOf(rows)}
            actions={rows.some(isPlanned) && dropButton}
            empty={t('fares.empty')}
          />
        )}
      </Loaded>
    </Page>
  );
}
