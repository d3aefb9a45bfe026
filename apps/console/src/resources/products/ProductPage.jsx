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
  t,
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
        label={t('products.rename')}
        defaults={{ name }}
        button={SIDE_BUTTON}
        done={t('products.productRenamed')}
      >
        <TextInput source="name" label={t('common.name')} autoFocus />
      </Command>
      <Command
        endpoint="updateFareProduct"
        input={{ id, onSale: !onSale }}
        label={onSale ? t('common.stopSale') : t('common.resumeSale')}
        title={onSale ? t('common.stopSellingTitle', { name }) : t('common.resumeSellingTitle', { name })}
        danger={onSale}
        button={SIDE_BUTTON}
        confirm={() => (onSale ? t('products.stopConfirm') : t('products.resumeConfirm'))}
        done={onSale ? t('common.saleStopped') : t('common.saleResumed')}
      />
      <Command
        endpoint="schedulePrice"
        input={{ id }}
        label={t('products.changePrice')}
        button={MAIN_BUTTON}
        confirm={({ priceIdr, startsOn }) =>
          t('products.priceConfirm', {
            name,
            price: idr(priceIdr),
            start: describeStart(startsOn, networkCode),
          })
        }
        done={t('products.priceChangeSaved')}
      >
        <RupiahInput source="priceIdr" label={t('products.newPrice')} autoFocus />
        <StartsOnInput networkCode={networkCode} />
      </Command>
    </>
  );
}

function Prices({ product: { id, networkCode, prices } }) {
  const columns = [
    { label: t('common.price'), render: (price) => idr(price.priceIdr) },
    { label: t('common.starts'), render: (price) => dateTime(price.startsAt, networkCode) },
    { label: t('common.status'), render: (price) => <ChangePill change={price} history={prices} /> },
  ];
  const dropButton = (price) =>
    isPlanned(price) && (
      <Command
        endpoint="cancelPrice"
        input={{ id, priceId: price.id }}
        label={t('common.drop')}
        title={t('products.dropThisPriceChange')}
        danger
        confirm={() =>
          t('products.dropConfirm', {
            price: idr(price.priceIdr),
            startsAt: dateTime(price.startsAt, networkCode),
          })
        }
        done={t('products.priceChangeDropped')}
      />
    );
  return (
    <Table
      label={t('products.priceHistory')}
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
      title={product?.name ?? t('products.fareProduct')}
      back={{
        to: `/fare-products${product ? `?networkCode=${product.networkCode}` : ''}`,
        label: t('products.fareProducts'),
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
              <Figure gold label={t('products.priceNow')} value={idr(product.priceIdr)} />
              <Figure
                label={t('products.covers')}
                value={describeRides(product)}
                note={t('products.within', { validity: describeValidity(product) })}
              />
              <Figure
                label={t('products.paysOff')}
                value={describePayOff(product)}
                note={t('products.paysOffNote')}
              />
            </Columns>
            <Section title={t('common.prices')}>
              <Prices product={product} />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
