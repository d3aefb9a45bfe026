import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import EmptyState from '../../components/states/EmptyState';
import Screen from '../../components/frame/Screen';
import { forgetClaim, useClaims } from '../../context/deletion';
import { ask } from '../../context/overlays';
import ClaimCard from '../../components/money/ClaimCard';

export default function ClaimsScreen() {
  const { t } = useTranslation();
  const claims = useClaims((state) => state.claims).filter((claim) => claim.isSeen);

  async function remove(claim) {
    const agreed = await ask({
      title: t('settings.claim.removeTitle'),
      message: t('settings.claim.removeMessage'),
      confirmLabel: t('settings.claim.remove'),
      destructive: true,
    });
    if (agreed) await forgetClaim(claim);
  }

  return (
    <Screen form bell={false} title={t('settings.claim.title')}>
      {claims.length === 0 && <EmptyState icon="cash-outline" title={t('settings.claim.none')} />}
      {claims.map((claim) => (
        <Fragment key={claim.claimCode}>
          <ClaimCard claim={claim} />
          <Button
            kind="quiet"
            size="small"
            label={t('settings.claim.remove')}
            onPress={() => remove(claim)}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
