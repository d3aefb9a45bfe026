import { useTranslation } from 'react-i18next';
import Loaded from '../../../components/states/Loaded';
import NetworkChips from '../../../components/forms/NetworkChips';
import Row from '../../../components/layout/Row';
import RowGroup from '../../../components/layout/RowGroup';
import ScanButton from '../../../components/buttons/ScanButton';
import Screen from '../../../components/frame/Screen';
import Section from '../../../components/layout/Section';
import { useChosenNetwork } from '../../../hooks/useNetworks';
import { useRead } from '../../../hooks/useRead';
import ActionTiles from './ActionTiles';
import StatementRow from '../balance/StatementRow';
import PassNotices from './PassNotices';
import RunningTickets from '../tickets/RunningTickets';
import WalletCard from './WalletCard';

const RECENT_LINES = 4;

const LINKS = [
  { screen: 'Routes', icon: 'map-outline', title: 'pass.routes.title' },
  { screen: 'Trips', icon: 'bus-outline', title: 'pass.trips' },
  { screen: 'Statement', icon: 'list-outline', title: 'pass.statement.title' },
  { screen: 'Payments', icon: 'receipt-outline', title: 'pass.payments.link' },
  { screen: 'Refunds', icon: 'arrow-undo-outline', title: 'refunds.title' },
  { screen: 'Withdraw', icon: 'cash-outline', title: 'refunds.withdraw.title' },
  { screen: 'PassHelp', icon: 'information-circle-outline', title: 'pass.help.title' },
];

export default function PassScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useRead('getPass');
  const [networkCode, chooseNetwork] = useChosenNetwork();

  return (
    <Screen title={t('pass.title')} footer={<ScanButton />}>
      <NetworkChips value={networkCode} onChange={chooseNetwork} />
      <Loaded query={query} skeleton={[200, 74, 96]}>
        {(pass) => (
          <>
            <WalletCard pass={pass} networkCode={networkCode} />
            <ActionTiles />
            <PassNotices pass={pass} />
            <RunningTickets pass={pass} showEmpty />
            {pass.recentEntries.length > 0 && (
              <Section
                title={t('pass.recent')}
                action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Statement') }}
              >
                <RowGroup>
                  {pass.recentEntries.slice(0, RECENT_LINES).map((line) => (
                    <StatementRow key={line.id} line={line} standalone />
                  ))}
                </RowGroup>
              </Section>
            )}
          </>
        )}
      </Loaded>
      <RowGroup>
        {LINKS.map(({ screen, icon, title }) => (
          <Row key={screen} icon={icon} title={t(title)} onPress={() => navigation.navigate(screen)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
