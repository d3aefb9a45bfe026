import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import Fact from '../../components/facts/Fact';
import Notice from '../../components/states/Notice';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Section from '../../components/layout/Section';
import Text from '../../components/basics/Text';
import { useFormat } from '../../hooks/useFormat';

const ICONS = {
  ticket: 'ticket-outline',
  entry: 'ribbon-outline',
  booking: 'compass-outline',
  reward: 'gift-outline',
};

/** A deletion's preview: the sum that leads to the refund, and everything else that would end. */
export default function WhatIsLeft({ preview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { balanceIdr, returnedIdr, owedIdr, claimIdr, pendingIdr, points, holdings } = preview;
  const fateOf = ({ refundIdr, refundTo }) =>
    refundIdr > 0
      ? t(`settings.deletion.refundTo.${refundTo}`, { amount: format.idr(refundIdr) })
      : t('settings.deletion.lost');

  return (
    <>
      <Card label={t('settings.deletion.money')}>
        <Fact label={t('account.home.balance')} value={format.idr(balanceIdr)} />
        {returnedIdr > 0 && (
          <Fact label={t('settings.deletion.returned')} value={format.signedIdr(returnedIdr)} />
        )}
        {owedIdr > 0 && <Fact label={t('settings.deletion.owed')} value={format.signedIdr(-owedIdr)} />}
        <Divider />
        <Fact total label={t('settings.claim.amount')} value={format.idr(claimIdr)} />
        {claimIdr > 0 && <Text tone="soft">{t('settings.deletion.howRefunded')}</Text>}
      </Card>
      <Notice message={balanceIdr > 0 && owedIdr === 0 && t('refunds.withdraw.beforeDeleting')}>
        <Button
          kind="secondary"
          size="small"
          label={t('refunds.withdraw.title')}
          onPress={() => navigation.navigate('Withdraw')}
        />
      </Notice>
      <Notice
        tone="accent"
        message={
          preview.openRefundsIdr > 0 &&
          t('refunds.beforeDeleting', { amount: format.idr(preview.openRefundsIdr) })
        }
      >
        <Button
          kind="secondary"
          size="small"
          label={t('refunds.title')}
          onPress={() => navigation.navigate('Refunds')}
        />
      </Notice>
      <Notice
        tone="accent"
        message={pendingIdr > 0 && t('settings.deletion.pending', { amount: format.idr(pendingIdr) })}
      />
      {(holdings.length > 0 || points > 0) && (
        <Section title={t('settings.deletion.ends')}>
          <RowGroup>
            {holdings.map((holding) => (
              <Row
                key={holding.id}
                icon={ICONS[holding.kind]}
                title={holding.name}
                subtitle={fateOf(holding)}
              />
            ))}
            {points > 0 && (
              <Row icon="star-outline" title={format.points(points)} subtitle={t('settings.deletion.lost')} />
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
