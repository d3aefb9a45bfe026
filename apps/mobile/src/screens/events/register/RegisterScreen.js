import { zoneOfPlace } from '@bus-ticket-running/rules';
import { useTranslation } from 'react-i18next';
import AgeNote from '../../../components/states/AgeNote';
import Button from '../../../components/buttons/Button';
import Card from '../../../components/layout/Card';
import CheckField from '../../../components/forms/CheckField';
import ChoiceField from '../../../components/forms/ChoiceField';
import Loaded from '../../../components/states/Loaded';
import Notice from '../../../components/states/Notice';
import Row from '../../../components/layout/Row';
import Screen from '../../../components/frame/Screen';
import Text from '../../../components/basics/Text';
import { useCheckout } from '../../../hooks/useCheckout';
import { useFormat } from '../../../hooks/useFormat';
import { useLargeText } from '../../../hooks/useLargeText';
import { useRead, useWatch } from '../../../hooks/useRead';
import DateTile from '../DateTile';
import JoinWaitingList from '../event/JoinWaitingList';
import { nameOfCategory, wordFee } from '../eventWords';
import FormProblem from './FormProblem';
import RunnerFields from './RunnerFields';
import { useRegistering } from './useRegistering';
import WhyNotNow from './WhyNotNow';

export default function RegisterScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useRead('getEvent', { id: params.eventId });
  // The form starts from these once, so an older copy of them is not waited on or shown.
  const runner = useRead('getRunnerDetails', {}, { staleTime: 0 });
  useWatch('events', params.eventId);

  if (query.data && runner.isFetchedAfterMount) {
    return <RegisterForm query={query} askedCode={params.categoryCode} remembered={runner.data?.details} />;
  }
  return (
    <Screen form title={t('events.register.title')} bell={false}>
      <Loaded query={query.data ? {} : query} skeleton={[56, 80, 120, 80, 80]} />
    </Screen>
  );
}

function RegisterForm({ query, ...start }) {
  const event = query.data;
  const { t } = useTranslation();
  const format = useFormat();
  const isLarge = useLargeText();
  const { form, category, isBlocked, busy, problem, submit } = useRegistering(event, start);
  const { control } = form;
  const cannotPay = !useCheckout().isOffered && category.feeIdr > 0;
  const waitedCode = event.myWaiting?.categoryCode ?? category.code;
  const label = (each) =>
    `${nameOfCategory(each)} · ${each.whyNotRegister === 'full' ? t('refusals.full') : wordFee(each.feeIdr, t, format)}`;

  return (
    <Screen
      form
      title={t('events.register.title')}
      bell={false}
      footer={
        <>
          {isBlocked ? (
            <WhyNotNow event={event} category={category} />
          ) : (
            <FormProblem form={form} problem={problem} />
          )}
          <Notice message={cannotPay && !isBlocked && t('operations.counterOnly.fee')} />
          <JoinWaitingList event={event} category={category} />
          {!category.canJoinWaitingList && (
            <Button
              label={
                category.feeIdr > 0
                  ? t('events.register.pay', { fee: format.idr(category.feeIdr) })
                  : t('events.register.enterFree')
              }
              busy={busy}
              disabled={isBlocked || cannotPay}
              onPress={submit}
            />
          )}
        </>
      }
    >
      <AgeNote query={query} />
      <Row
        leading={!isLarge && <DateTile event={event} />}
        title={event.name}
        subtitle={format.dateTime(category.startsAt ?? event.startsAt, zoneOfPlace(event))}
      />
      <ChoiceField
        control={control}
        name="categoryCode"
        label={t('events.details.categoryCode')}
        options={event.categories.map((each) => ({ value: each.code, label: label(each) }))}
      />
      <Notice
        message={waitedCode !== category.code && t('events.register.leavesLine', { category: waitedCode })}
      />
      <RunnerFields event={event} control={control} />
      {event.waiverText && (
        <CheckField
          control={control}
          name="waiverAccepted"
          label={t('events.details.waiverAccepted')}
          statement={t('events.register.acceptWaiver')}
        >
          <Card>
            <Text tone="soft">{event.waiverText}</Text>
          </Card>
        </CheckField>
      )}
    </Screen>
  );
}
