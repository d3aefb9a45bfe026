import { zoneOfNetwork } from '@bus-ticket-running/rules';
import { Typography } from '@mui/material';
import { TextInput } from 'react-admin';
import { useWholeList } from '../../api/reads.js';
import {
  Columns,
  Command,
  counted,
  Facts,
  idr,
  Loaded,
  NETWORK_NAMES,
  Page,
  Panel,
  Pill,
  Row,
  RupiahInput,
  TextLink,
  WholeNumberInput,
} from '../../kit/index.js';
import { ImportFeed } from './ImportFeed.jsx';
import { UndoImport } from './UndoImport.jsx';

const orOff = (amountIdr) => (amountIdr === null ? 'Off' : idr(amountIdr));

function EditSettings({ network }) {
  return (
    <Command
      endpoint="updateNetwork"
      input={{ code: network.code }}
      label="Edit settings"
      title={`${network.name} settings`}
      action="Save"
      defaults={network}
      confirm={(settings) => (
        <>
          These apply to every ride from now on. Past trips keep what they cost.
          <Facts of={settingFacts(settings)} />
        </>
      )}
      done="Settings saved"
    >
      <TextInput source="name" label="Name" />
      <WholeNumberInput
        source="transferMinutes"
        label="Free transfers, in minutes"
        helperText="Counted from the paid boarding. Empty turns them off."
      />
      <RupiahInput
        source="dailyCapIdr"
        label="Daily cap"
        helperText="The most a rider pays in a day. Empty turns it off."
      />
      <RupiahInput source="studentFareIdr" label="Student fare" helperText="Empty charges the full fare." />
      <RupiahInput source="seniorFareIdr" label="Senior fare" helperText="Empty charges the full fare." />
      <WholeNumberInput
        source="freeRidesEarningPerDay"
        label="Free rides that earn points"
        helperText="Each day, so that a photographed validator cannot mint points. Full fares always earn."
      />
    </Command>
  );
}

function settingFacts(settings) {
  return {
    'Free transfers': settings.transferMinutes === null ? 'Off' : counted(settings.transferMinutes, 'minute'),
    'Daily cap': orOff(settings.dailyCapIdr),
    'Student fare': orOff(settings.studentFareIdr),
    'Senior fare': orOff(settings.seniorFareIdr),
    'Free rides that earn points': `${settings.freeRidesEarningPerDay} a day`,
  };
}

function NetworkCard({ network }) {
  const { code, name, fareIdr } = network;
  return (
    <Panel component="section" aria-label={name}>
      <Row sx={{ justifyContent: 'space-between', mb: 1 }}>
        <Typography variant="h3" component="h2" sx={{ overflowWrap: 'anywhere' }}>
          {name}
        </Typography>
        <Pill tone="warn">
          {NETWORK_NAMES[code]} · {zoneOfNetwork(code).name}
        </Pill>
      </Row>
      <Facts
        of={{
          'Standard fare': (
            <TextLink to={`/fares?networkCode=${code}`}>
              {fareIdr === null ? 'Set a fare' : idr(fareIdr)}
            </TextLink>
          ),
          ...settingFacts(network),
        }}
      />
      <Row sx={{ mt: 1.5 }}>
        <EditSettings network={network} />
        <ImportFeed networkCode={code} />
        <UndoImport networkCode={code} />
      </Row>
    </Panel>
  );
}

export default function NetworksPage() {
  const networks = useWholeList('listNetworks');
  return (
    <Page title="Networks" intro="Each network has its own balances, fare rules and clock.">
      <Loaded query={networks}>
        {(items) => (
          <Columns>
            {items.map((network) => (
              <NetworkCard key={network.code} network={network} />
            ))}
          </Columns>
        )}
      </Loaded>
    </Page>
  );
}
