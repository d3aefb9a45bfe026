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
  t,
  TextLink,
  WholeNumberInput,
} from '../../kit/index.js';
import { ImportFeed } from './ImportFeed.jsx';
import { UndoImport } from './UndoImport.jsx';

const orOff = (amountIdr) => (amountIdr === null ? t('networks.off') : idr(amountIdr));

function EditSettings({ network }) {
  return (
    <Command
      endpoint="updateNetwork"
      input={{ code: network.code }}
      label={t('networks.editSettings')}
      title={t('networks.nameSettings', { name: network.name })}
      action={t('common.save')}
      defaults={network}
      confirm={(settings) => (
        <>
          {t('networks.settingsConfirm')}
          <Facts of={settingFacts(settings)} />
        </>
      )}
      done={t('networks.settingsSaved')}
    >
      <TextInput source="name" label={t('common.name')} />
      <WholeNumberInput
        source="transferMinutes"
        label={t('networks.freeTransfersInMinutes')}
        helperText={t('networks.transfersHelp')}
      />
      <RupiahInput source="dailyCapIdr" label={t('common.dailyCap')} helperText={t('networks.capHelp')} />
      <RupiahInput
        source="studentFareIdr"
        label={t('networks.studentFare')}
        helperText={t('networks.concessionHelp')}
      />
      <RupiahInput
        source="seniorFareIdr"
        label={t('networks.seniorFare')}
        helperText={t('networks.concessionHelp')}
      />
      <WholeNumberInput
        source="freeRidesEarningPerDay"
        label={t('networks.earningRides')}
        helperText={t('networks.earningRidesHelp')}
      />
    </Command>
  );
}

function settingFacts(settings) {
  return {
    [t('networks.freeTransfers')]:
      settings.transferMinutes === null ? t('networks.off') : counted(settings.transferMinutes, 'minute'),
    [t('common.dailyCap')]: orOff(settings.dailyCapIdr),
    [t('networks.studentFare')]: orOff(settings.studentFareIdr),
    [t('networks.seniorFare')]: orOff(settings.seniorFareIdr),
    [t('networks.earningRides')]: t('networks.perDay', { rides: settings.freeRidesEarningPerDay }),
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
          [t('common.standardFare')]: (
            <TextLink to={`/fares?networkCode=${code}`}>
              {fareIdr === null ? t('networks.setAFare') : idr(fareIdr)}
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
    <Page title={t('networks.networks')} intro={t('networks.intro')}>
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
