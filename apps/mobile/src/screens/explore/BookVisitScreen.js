import { refundDeadline, zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import EmptyState from '../../components/states/EmptyState';
import Loaded from '../../components/states/Loaded';
import Notice from '../../components/states/Notice';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import { ask } from '../../context/overlays';
import { useCommand } from '../../hooks/useCommand';
import { useFormat } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import AttractionCover from './AttractionCover';
import { THUMBNAIL } from './BookingCard';
import { wordParty, wordPrices, wordTotal } from './exploreWords';
import { useVisitOrder } from './useVisitOrder';
import VisitFields from './VisitFields';

/** May be opened with the `visitDate` and `qty` of an order to try again. */
export default function BookVisitScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useRead('getAttraction', { id: params.attractionId });
  const offer = query.data?.offers.find(({ id }) => id === params.offerId);
  if (offer)
    return <VisitForm attraction={query.data} offer={offer} asked={params} navigation={navigation} />;

  return (
    <Screen form title={t('explore.book.title')} bell={false}>
      <Loaded isOffer query={query} skeleton={[72, 130, 80]}>
        {() => (
          <EmptyState
            icon="ticket-outline"
            title={t('explore.notOnSale')}
            message={t('refusals.not_on_sale')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** The terms of cancelling, which are shown before anything is paid. */
function termsOf({ visitDate, now }, attraction, t, format) {
  const deadline = refundDeadline(visitDate, attraction);
  return now <= deadline
    ? {
        tone: 'good',
        message: t('explore.refundUntil', { time: format.dateTime(deadline, zoneOfPlace(attraction)) }),
      }
    : { tone: 'accent', message: t('explore.book.noRefund') };
}

function VisitForm({ attraction, offer, asked, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const order = useVisitOrder(attraction, offer, asked);
  const create = useCommand('createBooking');
  const { name, scene, coverUrl } = attraction;
  const { visitDate, qty, paidWith, total } = order;
  const price = wordTotal(order, format);
  const terms = order.faults.visitDate ? {} : termsOf(order, attraction, t, format);

  async function confirm() {
    const agreed = await ask({
      title: t('explore.book.question', { name }),
      message: terms.message,
      facts: [
        { label: t('explore.book.date'), value: format.day(visitDate) },
        { label: t('explore.book.ticket'), value: wordParty({ offerName: offer.name, qty }, t) },
        paidWith === 'points' && {
          label: t('explore.book.pointsLeft'),
          value: format.points(order.points - total),
        },
        { label: t('explore.book.total'), value: price, total: true },
      ].filter(Boolean),
      confirmLabel: t(`explore.book.confirm.${paidWith}`),
      cancelLabel: t('common.notNow'),
    });
    if (!agreed) return;
    const { reply } = await create.run(
      { offerId: offer.id, visitDate, qty, paidWith, expectedTotal: total },
      { summary: `${name} · ${price}` },
    );
    if (reply?.payment) navigation.replace('Checkout', { paymentId: reply.payment.id });
    else if (reply) navigation.replace('MyTickets', { bookingId: reply.booking.id });
  }

  return (
    <Screen
      form
      title={t('explore.book.title')}
      bell={false}
      footer={
        <>
          <Notice tone="bad" message={create.problem} />
          <Button
            label={`${t('common.continue')} · ${price}`}
            disabled={!order.isReady}
            busy={create.busy}
            onPress={confirm}
          />
        </>
      }
    >
      <RowGroup>
        <Row
          leading={<AttractionCover {...{ name, scene, coverUrl }} style={THUMBNAIL} />}
          title={name}
          subtitle={`${offer.name} · ${wordPrices(offer, t, format)}`}
        />
      </RowGroup>
      <VisitFields order={order} zone={zoneOfPlace(attraction)} />
      <Notice icon="arrow-undo-outline" {...terms} />
    </Screen>
  );
}
