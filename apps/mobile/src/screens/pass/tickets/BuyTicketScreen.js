import { MAX_PAGE_SIZE } from '@bus-ticket-running/contract/client';
import { riderFare } from '@bus-ticket-running/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/layout/Card';
import Divider from '../../../components/layout/Divider';
import EmptyState from '../../../components/states/EmptyState';
import Icon from '../../../components/basics/Icon';
import IconDisc from '../../../components/basics/IconDisc';
import Line from '../../../components/layout/Line';
import Loaded from '../../../components/states/Loaded';
import NetworkChips from '../../../components/forms/NetworkChips';
import Notice from '../../../components/states/Notice';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { useChosenNetwork, useNetwork } from '../../../hooks/useNetworks';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import PurchaseSheet from './PurchaseSheet';
import { TICKET_ICONS, wordProduct } from './ticketWords';

/** May be opened with a `networkCode` and one of its products, `fareProductId`. */
export default function BuyTicketScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [networkCode, chooseNetwork] = useChosenNetwork(params.networkCode);
  const network = useNetwork(networkCode);
  const concession = useRead('getPass').data?.concession;
  const now = useNow(60_000);
  // Prices change on their date, with no word from the socket.
  const query = useRead('listFareProducts', { networkCode, limit: MAX_PAGE_SIZE }, { staleTime: 0 });
  const [chosenId, setChosenId] = useState(params.fareProductId);
  const chosen = query.data?.items.find((product) => product.id === chosenId);
  const ownFareIdr = network?.fareIdr > 0 ? riderFare(network.fareIdr, network, concession, now) : null;

  function showNetwork(code) {
    setChosenId(null);
    navigation.setParams({ networkCode: undefined, fareProductId: undefined });
    chooseNetwork(code);
  }

  function showPurchase({ payment, ticket }) {
    setChosenId(null);
    if (ticket) navigation.replace('Ticket', { ticketId: ticket.id, justBought: true });
    else navigation.replace('Checkout', { paymentId: payment.id });
  }

  return (
    <Screen title={t('pass.buy.title')}>
      <NetworkChips value={networkCode} onChange={showNetwork} />
      <Text tone="soft">{t('pass.buy.onePerson')}</Text>
      <Notice tone="bad" message={chosenId && query.data && !chosen && t('refusals.not_on_sale')} />
      <Loaded query={query} skeleton={[124, 124, 124]}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="ticket-outline" title={t('pass.buy.empty')} message={t('pass.buy.emptyHelp')} />
          ) : (
            items.map((product) => (
              <Product key={product.id} product={product} onPress={() => setChosenId(product.id)} />
            ))
          )
        }
      </Loaded>
      {ownFareIdr !== null && (
        <Text variant="caption" tone="soft" centered>
          {t('pass.buy.withoutTicket', {
            network: network.name,
            fare: format.idr(ownFareIdr),
          })}
        </Text>
      )}
      {chosen && (
        <PurchaseSheet
          product={chosen}
          ownFareIdr={ownFareIdr}
          onBought={showPurchase}
          onClose={() => setChosenId(null)}
        />
      )}
    </Screen>
  );
}

function Product({ product, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  const count = product.paysOffFromRides;

  return (
    <Card onPress={onPress}>
      <Line>
        {!isLarge && <IconDisc name={TICKET_ICONS[product.type]} />}
        <View style={styles.words}>
          <Text variant="strong">{product.name}</Text>
          <Text variant="caption" tone="soft">
            {wordProduct(product, t, format)}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="faint" size={18} />
      </Line>
      <Divider />
      <Line spread wrap={isLarge}>
        <Text variant="caption" tone={count ? 'good' : 'soft'} style={styles.paysOff}>
          {t(`pass.buy.paysOff.${!count ? 'never' : count === 1 ? 'atOnce' : 'from'}`, { rides: count })}
        </Text>
        <Text variant="heading" tone="accent">
          {format.idr(product.priceIdr)}
        </Text>
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  paysOff: { flexShrink: 1 },
  words: { flex: 1, gap: 2 },
});
