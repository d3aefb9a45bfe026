import { registrationFormOf } from '@bus-ticket-running/contract';
import { MINUTE_MS, PAYMENT_WINDOW_MS } from '@bus-ticket-running/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ask } from '../../../context/overlays';
import { useCommand } from '../../../hooks/useCommand';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useMe } from '../../../hooks/useMe';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { serverClock } from '../../../services/server/serverClock';
import { nameOfCategory, wordRefundTerms } from '../eventWords';
import { detailsFor } from './RunnerFields';

/** The registration form, the category that it names, and `submit`, which leads to the checkout or the BIB. */
export function useRegistering(event, { askedCode, remembered }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { displayName } = useMe();
  const categoryOf = (code) =>
    event.categories.find((category) => category.code === code) ?? event.categories[0];
  const form = useSchemaForm(registrationFormOf(event), {
    categoryCode: categoryOf(askedCode).code,
    ...detailsFor(event, { ...remembered, runnerName: remembered?.runnerName ?? displayName }),
    waiverAccepted: false,
  });
  const category = categoryOf(useWatch({ control: form.control, name: 'categoryCode' }));
  const command = useCommand('register', { form });
  const isBlocked = !category.canRegister && !command.busy;
  // Once the event itself says why not, a refusal is old news: it must not return when a place does.
  const [isRefusalOld, setRefusalOld] = useState(false);
  if (isBlocked && !isRefusalOld) setRefusalOld(true);
  const markSaved = useLeaveGuard(form.formState.isDirty);
  const summary = t('events.register.summary', { name: event.name });

  const confirmFee = () =>
    ask({
      title: `${summary}?`,
      message: `${t('events.register.holdExplained', { minutes: PAYMENT_WINDOW_MS / MINUTE_MS })} ${wordRefundTerms(event, serverClock.now(), t, format)}`,
      facts: [
        { label: t('events.details.categoryCode'), value: nameOfCategory(category) },
        { label: t('events.details.fee'), value: format.idr(category.feeIdr), total: true },
      ],
      confirmLabel: t('pass.topUp.toCheckout'),
    });

  async function register(values) {
    if (category.feeIdr > 0 && !(await confirmFee())) return;
    const input = { ...values, id: event.id, categoryCode: category.code, expectedFeeIdr: category.feeIdr };
    const { reply } = await command.run(input, { summary });
    setRefusalOld(false);
    if (!reply) return;
    markSaved();
    if (reply.payment) navigation.replace('Checkout', { paymentId: reply.payment.id });
    else navigation.replace('Entry', { registrationId: reply.registration.id });
  }

  return {
    form,
    category,
    isBlocked,
    busy: command.busy,
    problem: isRefusalOld ? null : command.problem,
    submit: form.handleSubmit(register),
  };
}
