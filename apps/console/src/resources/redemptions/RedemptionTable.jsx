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
  t,
  TextLink,
} from '../../kit/index.js';
import { RiderLink, riderName } from '../riders/RiderLink.jsx';

export const STATUS_NAMES = {
  requested: t('redemptions.toShip'),
  shipped: t('redemptions.shipped'),
  issued: t('redemptions.issued'),
  cancelled: t('common.cancelled'),
};
const STATUS_TONES = { requested: 'warn', shipped: 'info', issued: 'good' };

const Label = ({ children }) => <Box sx={{ whiteSpace: 'pre-line' }}>{children}</Box>;

const columns = [
  {
    label: t('common.reward'),
    render: ({ reward, costPoints }) => (
      <Noted note={counted(costPoints, 'point')}>
        <TextLink to={`/rewards/${reward.id}`}>{reward.name}</TextLink>
      </Noted>
    ),
  },
  {
    label: t('common.rider'),
    render: (redemption) => (
      <Noted note={dateTime(redemption.createdAt)}>
        <RiderLink userId={redemption.userId} name={redemption.riderName} />
      </Noted>
    ),
  },
  {
    label: t('redemptions.addressOrCode'),
    render: ({ shippingAddress, code }) => <Label>{shippingAddress ?? code ?? '–'}</Label>,
  },
  {
    label: t('common.status'),
    render: ({ status, cancelReason, shippingNote }) => (
      <Noted note={cancelReason ?? shippingNote}>
        <Pill tone={STATUS_TONES[status]}>{STATUS_NAMES[status]}</Pill>
      </Noted>
    ),
  },
];

function describeRefund(redemption, { reason, restock }) {
  const unit = t(redemption.code ? 'redemptions.codeInText' : 'redemptions.itemInText');
  const fate =
    redemption.status === 'requested' || restock
      ? t('redemptions.goesBackInStock')
      : t('redemptions.isWrittenOff');
  return t('redemptions.cancelConfirm', {
    riderName: riderName(redemption.riderName),
    points: counted(redemption.costPoints, 'point'),
    unit,
    fate,
    reason,
  });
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
          label={t('redemptions.ship')}
          title={t('redemptions.shipName', { name: reward.name })}
          action={t('redemptions.markAsShipped')}
          done={t('redemptions.markedAsShipped')}
        >
          <Label>{shippingAddress}</Label>
          <TextInput
            source="note"
            label={t('redemptions.courierAndTrackingNumber')}
            helperText={t('redemptions.trackingHelp')}
            sx={{ mt: 2 }}
            autoFocus
          />
        </Command>
      )}
      <Command
        endpoint="refundRedemption"
        input={{ id }}
        label={t('common.refund')}
        title={t('redemptions.cancelTitle', { name: reward.name })}
        action={t('redemptions.returnThePoints')}
        danger
        confirm={(values) => describeRefund(redemption, values)}
        done={t('redemptions.pointsReturned')}
      >
        <ReasonInput helperText={t('redemptions.theRiderReadsThis')} autoFocus />
        {status !== 'requested' && (
          <BooleanInput
            source="restock"
            label={t('redemptions.restock')}
            helperText={code ? t('redemptions.restockCodeHelp') : t('redemptions.restockParcelHelp')}
          />
        )}
      </Command>
    </>
  );
}

export const RedemptionTable = (props) => (
  <PagedTable
    label={t('common.redemptions')}
    endpoint="listAllRedemptions"
    columns={columns}
    actions={actions}
    {...props}
  />
);
