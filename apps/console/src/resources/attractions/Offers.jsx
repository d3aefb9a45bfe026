import { TextInput } from 'react-admin';
import { Command, count, RupiahInput, SalePill, Section, Table, WholeNumberInput } from '../../kit/index.js';
import { describePrices } from './attractionWording.js';

const columns = [
  { label: 'Offer', render: (offer) => offer.name },
  { label: 'For one person', render: (offer) => describePrices(offer.priceIdr, offer.pricePoints) },
  { label: 'People a day', numeric: true, render: (offer) => count(offer.dailyQuota) },
  { label: 'Status', render: (offer) => <SalePill onSale={offer.onSale} /> },
];

const OfferInputs = () => (
  <>
    <TextInput source="name" label="Name" autoFocus />
    <RupiahInput
      source="priceIdr"
      label="Price"
      helperText="For one person. Empty if it is only for points."
    />
    <WholeNumberInput
      source="pricePoints"
      label="Price in points"
      helperText="Empty if it is only for money."
    />
    <WholeNumberInput source="dailyQuota" label="People a day" />
  </>
);

const offerButtons = ({ id, onSale, name, priceIdr, pricePoints, dailyQuota }) => (
  <>
    <Command
      endpoint="updateOffer"
      input={{ id }}
      label="Edit"
      title={`Edit ${name}`}
      action="Save"
      defaults={{ name, priceIdr, pricePoints, dailyQuota }}
      done="Offer saved"
    >
      <OfferInputs />
    </Command>
    <Command
      endpoint="updateOffer"
      input={{ id, onSale: !onSale }}
      label={onSale ? 'Stop sale' : 'Resume sale'}
      title={`${onSale ? 'Stop' : 'Resume'} selling ${name}?`}
      danger={onSale}
      confirm={() => (onSale ? 'Bookings already made stand.' : 'Riders can book it again at once.')}
      done={onSale ? 'Sale stopped' : 'Sale resumed'}
    />
  </>
);

export function Offers({ attraction: { id, offers } }) {
  return (
    <Section
      title="Offers"
      actions={
        <Command endpoint="createOffer" input={{ id }} label="Add offer" done="Offer added">
          <OfferInputs />
        </Command>
      }
    >
      <Table
        label="Offers"
        rows={offers}
        columns={columns}
        actions={offerButtons}
        empty="Nothing can be booked here yet. Choose Add offer."
      />
    </Section>
  );
}
