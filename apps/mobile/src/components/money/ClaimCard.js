import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../layout/Card';
import Text from '../basics/Text';
import { useFormat } from '../../hooks/useFormat';

export default function ClaimCard({ claim: { claimCode, amountIdr, openRefundsIdr } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card solid label={t(amountIdr > 0 ? 'settings.claim.amount' : 'refunds.underWay')} style={styles.card}>
      <Text variant="hero" tone="onAccent">
        {format.idr(amountIdr || openRefundsIdr)}
      </Text>
      <Text variant="label" tone="onAccentSoft" style={styles.codeLabel}>
        {t('settings.claim.code')}
      </Text>
      <Text selectable variant="heading" maxFontSizeMultiplier={1.2} tone="onAccent" style={styles.code}>
        {claimCode}
      </Text>
      <Text tone="onAccentSoft" style={styles.codeLabel}>
        {t('settings.claim.how')}
      </Text>
      {openRefundsIdr > 0 && (
        <Text tone="onAccentSoft" style={styles.codeLabel}>
          {t('refunds.keepCode', { amount: format.idr(openRefundsIdr) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, gap: 4 },
  codeLabel: { marginTop: 12 },
  code: { letterSpacing: 1.5, fontVariant: ['tabular-nums'] },
});
