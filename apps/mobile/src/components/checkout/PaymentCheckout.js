import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { gutters, radii } from '../../styles/metrics';
import Button from '../buttons/Button';
import ErrorState from '../states/ErrorState';
import IconButton from '../buttons/IconButton';
import Line from '../layout/Line';
import Notice from '../states/Notice';
import CheckoutPage from './CheckoutPage';

/**
 * All that the app knows of a payment provider: a hosted page at `checkoutUrl`. The page never says whether
 * it was paid; only our server does. The server's local checkout is such a page, and confirms after a delay.
 * With a gateway, the address leads on to one of its `origins`.
 */
export default function PaymentCheckout({ checkoutUrl, origins = [] }) {
  const { t, i18n } = useTranslation();
  const [trouble, setTrouble] = useState(() => (onlineManager.isOnline() ? null : 'page'));
  useEffect(
    () => onlineManager.subscribe((online) => online && setTrouble((was) => (was === 'page' ? null : was))),
    [],
  );
  // A browser does not tell us that a framed page failed to load, so the payer can always load it again.
  const [loads, setLoads] = useState(0);
  function reload() {
    setTrouble(null);
    setLoads(loads + 1);
  }
  const url = `${checkoutUrl}${checkoutUrl.includes('?') ? '&' : '?'}lang=${i18n.language}`;

  return (
    <View style={styles.checkout}>
      <Notice tone="bad" message={trouble === 'link' && t('pass.checkout.noWallet')} />
      <View style={styles.page}>
        {trouble === 'page' ? (
          <ErrorState error={{ code: 'no_connection' }} onRetry={reload} />
        ) : (
          <CheckoutPage
            key={loads}
            url={url}
            origins={origins}
            label={t('pass.checkout.page')}
            onLinkRefused={() => setTrouble('link')}
            onLoadFailed={() => setTrouble('page')}
          />
        )}
      </View>
      <Line gap={0}>
        <Button
          style={styles.open}
          kind="quiet"
          size="small"
          icon="open-outline"
          label={t('pass.checkout.openInBrowser')}
          onPress={() => Linking.openURL(url)}
        />
        <IconButton icon="refresh" tone="accent" label={t('pass.checkout.reload')} onPress={reload} />
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { flex: 1, gap: 4, paddingHorizontal: gutters.list },
  open: { flex: 1 },
  page: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairlineStrong,
  },
});
