import { TextInput } from 'react-admin';
import {
  Command,
  count,
  RupiahInput,
  SalePill,
  Section,
  t,
  Table,
  WholeNumberInput,
} from '../../kit/index.js';
import { describePrices } from './attractionWording.js';

const columns = [
  { label: t('attractions.offer'), render: (offer) => offer.name },
  {
    label: t('attractions.forOnePerson'),
    render: (offer) => describePrices(offer.priceIdr, offer.pricePoints),
  },
  { label: t('attractions.peopleADay'), numeric: true, render: (offer) => count(offer.dailyQuota) },
  { label: t('common.status'), render: (offer) => <SalePill onSale={offer.onSale} /> },
];

const OfferInputs = () => (
  <>
    <TextInput source="name" label={t('common.name')} autoFocus />
    <RupiahInput source="priceIdr" label={t('common.price')} helperText={t('attractions.priceHelp')} />
    <WholeNumberInput
      source="pricePoints"
      label={t('attractions.priceInPoints')}
      helperText={t('attractions.pointsHelp')}
    />
    <WholeNumberInput source="dailyQuota" label={t('attractions.peopleADay')} />
  </>
);

const offerButtons = ({ id, onSale, name, priceIdr, pricePoints, dailyQuota }) => (
  <>
    <Command
      endpoint="updateOffer"
      input={{ id }}
      label={t('common.edit')}
      title={t('common.editName', { name })}
      action={t('common.save')}
      defaults={{ name, priceIdr, pricePoints, dailyQuota }}
      done={t('attractions.offerSaved')}
    >
      <OfferInputs />
    </Command>
    <Command
      endpoint="updateOffer"
      input={{ id, onSale: !onSale }}
      label={onSale ? t('common.stopSale') : t('common.resumeSale')}
      title={onSale ? t('common.stopSellingTitle', { name }) : t('common.resumeSellingTitle', { name })}
      danger={onSale}
      confirm={() => (onSale ? t('attractions.bookingsAlreadyMadeStand') : t('attractions.resumeConfirm'))}
      done={onSale ? t('common.saleStopped') : t('common.saleResumed')}
    />
  </>
);

export function Offers({ attraction: { id, offers } }) {
  return (
    <Section
      title={t('attractions.offers')}
      actions={
        <Command
          endpoint="createOffer"
          input={{ id }}
          label={t('attractions.addOffer')}
          done={t('attractions.offerAdded')}
        >
          <OfferInputs />
        </Command>
      }
    >
      <Table
        label={t('attractions.offers')}
        rows={offers}
        columns={columns}
        actions={offerButtons}
        empty={t('attractions.noOffers')}
      />
    </Section>
  );
}
