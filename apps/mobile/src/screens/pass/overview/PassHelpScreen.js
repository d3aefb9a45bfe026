import { MAX_COMPANIONS } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/layout/Card';
import Fact from '../../../components/facts/Fact';
import Loaded from '../../../components/states/Loaded';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';

const TOPICS = ['group', 'offline', 'leftOver'];

/** What a first-time rider asks: today's fares, and the rules that no other screen has room for. */
export default function PassHelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('pass.help.title')}>
      <Loaded query={useRead('listNetworks')} skeleton={[150, 110]}>
        {({ items }) => items.map((network) => <Fares key={network.code} network={network} />)}
      </Loaded>
      {TOPICS.map((topic) => (
        <Card key={topic} label={t(`pass.help.${topic}.title`)}>
          <Text>{t(`pass.help.${topic}.message`, { most: MAX_COMPANIONS })}</Text>
        </Card>
      ))}
    </Screen>
  );
}

function Fares({ network }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, name, transferMinutes } = network;
  const priced = (field) =>
    Number.isInteger(network[field]) && (
      <Fact label={t(`pass.help.${field}`)} value={format.idr(network[field])} />
    );
  const hasConcession = Number.isInteger(network.studentFareIdr ?? network.seniorFareIdr);
  return (
    <Card label={`${format.network(code)} · ${name}`}>
      {priced('fareIdr')}
      <Fact
        label={t('pass.help.transfer')}
        value={t(transferMinutes ? 'pass.help.freeFor' : 'pass.help.newFare', { minutes: transferMinutes })}
      />
      {priced('dailyCapIdr')}
      {priced('studentFareIdr')}
      {priced('seniorFareIdr')}
      {hasConcession && (
        <Text variant="caption" tone="soft">
          {t('pass.help.concession')}
        </Text>
      )}
    </Card>
  );
}
