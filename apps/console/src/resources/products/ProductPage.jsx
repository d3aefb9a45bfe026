import { TextInput } from 'react-admin';
import { useParams } from 'react-router-dom';
import { useRead } from '../../api/reads.js';
import {
  Columns,
  Command,
  dateTime,
  Figure,
  idr,
  Loaded,
  MAIN_BUTTON,
  NETWORK_NAMES,
  Page,
  RupiahInput,
  SalePill,
  Section,
  SIDE_BUTTON,
  Table,
} from '../../kit/index.js';
import { ChangePill, describeStart, isPlanned, StartsOnInput } from '../fares/datedChanges.jsx';
import { describePayOff, describeRides, describeValidity, PRODUCT_TYPES } from './productWording.js';

function ProductActions({ product: { id, name, onSale, networkCode } }) {
  return (
    <>
      <Command
        endpoint="updateFareProduct"
        input={{ id }}
        label="Rename"
        defaults={{ name }}
        button={SIDE_BUTTON}
        done="Product renamed"
      >
        <TextInput source="name" label="Name" autoFocus />
      </Command>
      <Command
        endpoint="updateFareProduct"
        input={{ id, onSale: !onSale }}
        label={onSale ? 'Stop sale' : 'Resume sale'}
        title={`${onSale ? 'Stop' : 'Resume'} selling ${name}?`}
        danger={onSale}
        button={SIDE_BUTTON}
        confirm={() => (onSale ? 'Tickets already bought keep working.' : 'Riders can buy it again at once.')}
        done={onSale ? 'Sale stopped' : 'Sale resumed'}
      />
      <Command
        endpoint="schedulePrice"
        input={{ id }}
        label="Change price"
        button={MAIN_BUTTON}
        confirm={({ priceIdr, startsOn }) =>
          `${name} will cost ${idr(priceIdr)} ${describeStart(startsOn, networkCode)}.`
        }
        done="Price change saved"
      >
        <RupiahInput source="priceIdr" label="New price" autoFocus />
        <StartsOnInput networkCode={networkCode} />
      </Command>
    </>
  );
}

function Prices({ product: { id, networkCode, prices } }) {
  const columns = [
    { label: 'Price', render: (price) => idr(price.priceIdr) },
    { label: 'Starts', render: (price) => dateTime(price.startsAt, networkCode) },
    { label: 'Status', render: (price) => <ChangePill change={price} history={prices} /> },
  ];
  const dropButton = (price) =>
    isPlanned(price) && (
      <Command
        endpoint="cancelPrice"
        input={{ id, priceId: price.id }}
        label="Drop"
        title="Drop this price change?"
        danger
        confirm={() =>
          `The change to ${idr(price.priceIdr)} on ${dateTime(price.startsAt, networkCode)} will not happen.`
        }
        done="Price change dropped"
      />
    );
  return (
    <Table
      label="Price history"
      rows={prices.toReversed()}
      columns={columns}
      actions={prices.some(isPlanned) && dropButton}
    />
  );
}

export default function ProductPage() {
  const query = useRead('getFareProduct', { id: useParams().id });
  const { data: product } = query;
  return (
    <Page
      title={product?.name ?? 'Fare product'}
      back={{
        to: `/fare-products${product ? `?networkCode=${product.networkCode}` : ''}`,
        label: 'Fare products',
      }}
      intro={
        product && (
          <>
            {NETWORK_NAMES[product.networkCode]} · {PRODUCT_TYPES[product.type]}{' '}
            <SalePill onSale={product.onSale} />
          </>
        )
      }
      actions={product && <ProductActions product={product} />}
    >
      <Loaded query={query}>
        {() => (
          <>
            <Columns minWidth={200}>
              <Figure gold label="Price now" value={idr(product.priceIdr)} />
              <Figure
                label="Covers"
                value={describeRides(product)}
                note={`Within ${describeValidity(product)}`}
              />
              <Figure
                label="Pays off"
                value={describePayOff(product)}
                note="Against the standard fare and the cap"
              />
            </Columns>
            <Section title="Prices">
              <Prices product={product} />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
