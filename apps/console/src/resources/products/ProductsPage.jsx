import { FormDataConsumer, TextInput } from 'react-admin';
import {
  ChoiceInput,
  Command,
  idr,
  MAIN_BUTTON,
  NETWORK_NAMES,
  NetworkChips,
  Noted,
  Page,
  PagedTable,
  RupiahInput,
  SalePill,
  t,
  TextLink,
  useNetworkFilters,
  WholeNumberInput,
} from '../../kit/index.js';
import { describePayOff, describeRides, describeValidity, PRODUCT_TYPES } from './productWording.js';

const columns = [
  {
    label: t('products.product'),
    render: (product) => (
      <Noted note={PRODUCT_TYPES[product.type]}>
        <TextLink to={product.id}>{product.name}</TextLink>
      </Noted>
    ),
  },
  { label: t('products.priceNow'), numeric: true, render: (product) => idr(product.priceIdr) },
  { label: t('products.covers'), render: describeRides },
  { label: t('products.runsFor'), render: describeValidity },
  { label: t('products.paysOff'), render: describePayOff },
  { label: t('common.status'), render: (product) => <SalePill onSale={product.onSale} /> },
];

function AddProduct({ networkCode }) {
  return (
    <Command
      endpoint="createFareProduct"
      input={{ networkCode }}
      label={t('products.addProduct')}
      title={t('products.addANetworkProduct', { network: NETWORK_NAMES[networkCode] })}
      action={t('products.putOnSale')}
      defaults={{ type: 'day', validHours: 24 }}
      prepare={(values) => ({ ...values, rides: values.type === 'multi' ? values.rides : null })}
      button={MAIN_BUTTON}
      confirm={(product) =>
        t('products.addConfirm', {
          name: product.name,
          price: idr(product.priceIdr),
          rides: describeRides(product).toLowerCase(),
          validity: describeValidity(product),
        })
      }
      done={t('products.productIsOnSale')}
    >
      <TextInput source="name" label={t('common.name')} autoFocus />
      <ChoiceInput source="type" label={t('common.type')} choices={PRODUCT_TYPES} />
      <FormDataConsumer>
        {({ formData }) =>
          formData.type === 'multi' && <WholeNumberInput source="rides" label={t('common.rides')} />
        }
      </FormDataConsumer>
      <WholeNumberInput
        source="validHours"
        label={t('products.runsForInHours')}
        helperText={t('products.hoursHelp')}
      />
      <RupiahInput source="priceIdr" label={t('common.price')} />
    </Command>
  );
}

export default function ProductsPage() {
  const [{ networkCode }, setFilters] = useNetworkFilters();
  return (
    <Page
      title={t('products.fareProducts')}
      intro={t('products.intro')}
      actions={<AddProduct networkCode={networkCode} />}
    >
      <NetworkChips value={networkCode} onChange={(code) => setFilters({ networkCode: code })} />
      <PagedTable
        label={t('products.fareProducts')}
        endpoint="listAllFareProducts"
        input={{ networkCode }}
        columns={columns}
        empty={t('products.empty')}
      />
    </Page>
  );
}
