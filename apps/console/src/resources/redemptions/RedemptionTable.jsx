import { Box } from '@mui/material';
import { BooleanInput, TextInput } from 'react-admin';
import {
  Command,
  counted,
  dateTime,
  Noted,
  PagedTable,
  Pill,
  ReasonInput,
  TextLink,
} from '../../kit/index.js';
import { RiderLink, riderName } from '../riders/RiderLink.jsx';

export const STATUS_NAMES = {
  requested: 'To ship',
  shipped: 'Shipped',
  issued: 'Issued',
  cancelled: 'Cancelled',
};
const STATUS_TONES = { requested: 'warn', shipped: 'info', issued: 'good' };

const Label = ({ children }) => <Box sx={{ whiteSpace: 'pre-line' }}>{children}</Box>;

const columns = [
  {
    label: 'Reward',
    render: ({ reward, costPoints }) => (
      <Noted note={counted(costPoints, 'point')}>
        <TextLink to={`/rewards/${reward.id}`}>{reward.name}</TextLink>
      </Noted>
    ),
  },
  {
    label: 'Rider',
    render: (redemption) => (
      <Noted note={dateTime(redemption.createdAt)}>
        <RiderLink userId={redemption.userId} name={redemption.riderName} />
      </Noted>
    ),
  },
  {
    label: 'Address or code',
    render: ({ shippingAddress, code }) => <Label>{shippingAddress ?? code ?? '–'}</Label>,
  },
  {
    label: 'Status',
    render: ({ status, cancelReason, shippingNote }) => (
      <Noted note={cancelReason ?? shippingNote}>
        <Pill tone={STATUS_TONES[status]}>{STATUS_NAMES[status]}</Pill>
      </Noted>
    ),
  },
];

function describeRefund(redemption, { reason, restock }) {
  const unit = redemption.code ? 'code' : 'item';
  const fate = redemption.status === 'requested' || restock ? 'goes back in stock' : 'is written off';
  return `${riderName(redemption.riderName)} gets ${counted(redemption.costPoints, 'point')} back, and the ${unit} ${fate}. They will read: “${reason}”`;
}

function actions(redemption) {
  const { id, status, reward, code, shippingAddress } = redemption;
  if (status === 'cancelled') return null;
  return (
    <>
      {status === 'requested' && (
        <Command
          endpoint="shipRedemption"
          input={{ id }}
          label="Ship"
          title={`Ship ${reward.name}`}
          action="Mark as shipped"
          done="Marked as shipped"
        >
          <Label>{shippingAddress}</Label>
          <TextInput
            source="note"
            label="Courier and tracking number"
            helperText="The rider sees this. Mark it before it leaves: until then they can cancel."
            sx={{ mt: 2 }}
            autoFocus
          />
        </Command>
      )}
      <Command
        endpoint="refundRedemption"
        input={{ id }}
        label="Refund"
        title={`Cancel ${reward.name} and refund it`}
        action="Return the points"
        danger
        confirm={(values) => describeRefund(redemption, values)}
        done="Points returned"
      >
        <ReasonInput helperText="The rider reads this." autoFocus />
        {status !== 'requested' && (
          <BooleanInput
            source="restock"
            label="Put it back in stock"
            helperText={
              code ? 'The rider has seen this code, and could still use it.' : 'Only if the parcel came back.'
            }
          />
        )}
      </Command>
    </>
  );
}

export const RedemptionTable = (props) => (
  <PagedTable
    label="Redemptions"
    endpoint="listAllRedemptions"
    columns={columns}
    actions={actions}
    {...props}
  />
);
