import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Notice from '../../components/states/Notice';
import { checkClaims, useClaims } from '../../context/deletion';
import { useOnline } from '../../hooks/useOnline';

/** The way back to a refund that has not been collected. It asks after the phone's claims while it is shown. */
export default function ClaimNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWaiting = useClaims(({ claims }) => claims.some((claim) => claim.isSeen));
  const isOnline = useOnline();
  useEffect(() => {
    if (isOnline) checkClaims();
  }, [isOnline]);

  return (
    <Notice tone="accent" icon="cash-outline" message={isWaiting && t('settings.claim.waiting')}>
      <Button
        kind="secondary"
        size="small"
        label={t('settings.claim.show')}
        onPress={() => navigation.navigate('Claims')}
      />
    </Notice>
  );
}
