import { ShippingForm } from '@bus-ticket-running/contract';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Loaded from '../../components/states/Loaded';
import Notice from '../../components/states/Notice';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import TextField from '../../components/forms/TextField';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMe } from '../../hooks/useMe';
import { useRead } from '../../hooks/useRead';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import RewardPicture from './RewardPicture';
import { useRedeeming } from './useRedeeming';

export default function ShippingScreen({ route: { params } }) {
  const { t } = useTranslation();
  const reward = useRead('getReward', { id: params.rewardId });
  if (reward.data) return <AddressForm reward={reward.data} />;
  return (
    <Screen form title={t('rewards.shipping.title')} bell={false}>
      <Loaded isOffer query={reward} skeleton={[72, 80, 80]} />
    </Screen>
  );
}

function AddressForm({ reward }) {
  const { t } = useTranslation();
  const me = useMe();
  const form = useSchemaForm(ShippingForm, {
    recipient: me.displayName,
    phone: me.phone ?? '',
    street: '',
    city: '',
    postcode: '',
  });
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const { redeem, notice, button } = useRedeeming(reward);
  const field = (name) => ({ control: form.control, name, label: t(`rewards.shipping.${name}`) });

  return (
    <Screen
      form
      title={t('rewards.shipping.title')}
      bell={false}
      footer={
        <>
          <Notice {...notice} />
          <Button {...button} onPress={form.handleSubmit((details) => redeem(details, markSaved))} />
        </>
      }
    >
      <RowGroup>
        <Row
          leading={<RewardPicture reward={reward} size={48} />}
          title={reward.name}
          subtitle={t('rewards.reward.isShipped')}
        />
      </RowGroup>
      <TextField {...field('recipient')} autoCapitalize="words" autoComplete="name" />
      <TextField
        {...field('phone')}
        hint={t('rewards.shipping.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        placeholder="0812…"
      />
      <TextField
        {...field('street')}
        hint={t('rewards.shipping.streetHint')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <TextField {...field('city')} autoCapitalize="words" />
      <TextField {...field('postcode')} inputMode="numeric" autoComplete="postal-code" />
    </Screen>
  );
}
