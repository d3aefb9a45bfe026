import { localDate, localMonth, monthSpan, zoneOfNetwork } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import EmptyState from '../../../components/states/EmptyState';
import Fact from '../../../components/facts/Fact';
import IconButton from '../../../components/buttons/IconButton';
import Line from '../../../components/layout/Line';
import NetworkChips from '../../../components/forms/NetworkChips';
import PagedList from '../../../components/layout/PagedList';
import RowGroup from '../../../components/layout/RowGroup';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useMe';
import { useChosenNetwork } from '../../../hooks/useNetworks';
import { useNow } from '../../../hooks/useNow';
import { usePagedRead, useRead } from '../../../hooks/useRead';
import StatementRow from './StatementRow';

export default function StatementScreen({ route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [firstNetwork] = useChosenNetwork(route.params?.networkCode);
  const [networkCode, setNetworkCode] = useState(firstNetwork);
  const zone = zoneOfNetwork(networkCode);
  const thisMonth = localMonth(useNow(60_000), zone);
  const [chosenMonth, setMonth] = useState(null);
  // A month begins in Bali an hour before it does in Jogja.
  const month = chosenMonth && chosenMonth < thisMonth ? chosenMonth : thisMonth;
  const list = usePagedRead('listStatement', { networkCode, month });

  return (
    <Screen title={t('pass.statement.title')} scroll={false}>
      <PagedList
        list={list}
        gap={8}
        header={
          <>
            <NetworkChips value={networkCode} onChange={setNetworkCode} />
            <MonthCard {...{ networkCode, month, thisMonth }} onChange={setMonth} />
          </>
        }
        groupOf={(line) => format.day(localDate(Date.parse(line.createdAt), zone))}
        renderItem={(line) => (
          <RowGroup>
            <StatementRow line={line} />
          </RowGroup>
        )}
        empty={
          <EmptyState
            icon="list-outline"
            title={t('pass.statement.empty')}
            message={t('pass.statement.emptyHelp', { network: format.network(networkCode) })}
          />
        }
      />
    </Screen>
  );
}

function MonthCard({ networkCode, month, thisMonth, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = zoneOfNetwork(networkCode);
  const firstMonth = localMonth(Date.parse(useMe().createdAt), zone);
  const { from, until } = monthSpan(month, zone);
  const { data, isError } = useRead('summariseStatement', { month });
  const summary = data?.networks.find((network) => network.networkCode === networkCode);
  const figure = (word, amountOf) => (summary ? word(amountOf(summary)) : isError ? '–' : '…');

  return (
    <Card style={{ paddingTop: 6, gap: 8 }}>
      <Line style={{ marginHorizontal: -10 }}>
        <IconButton
          icon="chevron-back"
          label={t('pass.statement.earlier')}
          disabled={month <= firstMonth}
          onPress={() => onChange(localMonth(from - 1, zone))}
        />
        <Text role="heading" aria-level={2} variant="strong" centered style={{ flex: 1 }}>
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('pass.statement.later')}
          disabled={month >= thisMonth}
          onPress={() => onChange(localMonth(until, zone))}
        />
      </Line>
      <Fact label={t('pass.statement.opening')} value={figure(format.idr, (sum) => sum.openingIdr)} />
      <Fact label={t('pass.statement.in')} tone="good" value={figure(format.signedIdr, (sum) => sum.inIdr)} />
      <Fact
        label={t('pass.statement.out')}
        value={figure(format.signedIdr, (sum) => -Math.abs(sum.outIdr))}
      />
      <Divider />
      <Fact
        total
        label={t(month < thisMonth ? 'pass.statement.closing' : 'pass.statement.current')}
        value={figure(format.idr, (sum) => sum.closingIdr)}
      />
    </Card>
  );
}
