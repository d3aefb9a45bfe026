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
  TextLink,
  useNetworkFilters,
  WholeNumberInput,
} from '../../kit/index.js';
import { describePayOff, describeRides, describeValidity, PRODUCT_TYPES } from './productWording.js';

const columns = [
  {
    label: 'Product',
    render: (product) => (
      <Noted note={PRODUCT_TYPES[product.type]}>
        <TextLink to={product.id}>{product.name}</TextLink>
      </Noted>
    ),
  },
  { label: 'Price now', numeric: true, render: (product) => idr(product.priceIdr) },
  { label: 'Covers', render: describeRides },
  { label: 'Runs for', render: describeValidity },
  { label: 'Pays off', render: describePayOff },
  { label: 'Status', render: (product) => <SalePill onSale={product.onSale} /> },
];

function AddProduct({ networkCode }) {
  return (
    <Command
      endpoint="createFareProduct"
      input={{ networkCode }}
      label="Add product"
      title={`Add a ${NETWORK_NAMES[networkCode]} product`}
      action="Put on sale"
      defaults={{ type: 'day', validHours: 24 }}
      prepare={(values) => ({ ...values, rides: values.type === 'multi' ? values.rides : null })}
      button={MAIN_BUTTON}
      confirm={(product) =>
        `${product.name} goes on sale now at ${idr(product.priceIdr)}: ${describeRides(product).toLowerCase()} within ${describeValidity(product)}. Its rides and hours cannot be changed afterwards.`
      }
      done="Product is on sale"
    >
      <TextInput source="name" label="Name" autoFocus />
      <ChoiceInput source="type" label="Type" choices={PRODUCT_TYPES} />
      <FormDataConsumer>
        {({ formData }) => formData.type === 'multi' && <WholeNumberInput source="rides" label="Rides" />}
      </FormDataConsumer>
      <WholeNumberInput
        source="validHours"
        label="Runs for, in hours"
        helperText="24 is a day, 168 a week and 720 thirty days."
      />
      <RupiahInput source="priceIdr" label="Price" />
    </Command>
  );
}

export default function ProductsPage() {
  const [{ networkCode }, setFilters] = useNetworkFilters();
  return (
    <Page
      title="Fare products"
      intro="The tickets that riders can buy. Open one to change its price or stop its sale."
      actions={<AddProduct networkCode={networkCode} />}
    >
      <NetworkChips value={networkCode} onChange={(code) => setFilters({ networkCode: code })} />
      <PagedTable
        label="Fare products"
        endpoint="listAllFareProducts"
        input={{ networkCode }}
        columns={columns}
        empty="This network sells no tickets yet. Choose Add product."
      />
    </Page>
  );
}
