import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import Loaded from '../../components/states/Loaded';
import Notice from '../../components/states/Notice';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import Section from '../../components/layout/Section';
import { checkClaims, deleteAccount } from '../../context/deletion';
import { ask } from '../../context/overlays';
import { useRides } from '../../context/rides';
import { useFormat } from '../../hooks/useFormat';
import { useMe } from '../../hooks/useMe';
import { useRead } from '../../hooks/useRead';
import { api } from '../../services/server/api';
import { describeError } from '../../services/wording/language';
import ConfirmWithCode from '../../components/codes/ConfirmWithCode';
import DownloadRow from './DownloadRow';
import WhatIsLeft from './WhatIsLeft';

export default function DeleteAccountScreen() {
  const { t, i18n } = useTranslation();
  const me = useMe();
  const [codeRequest, setCodeRequest] = useState(null);
  const format = useFormat();
  const query = useRead('previewDeletion', {}, { staleTime: 0 });
  const hasQueuedRide = useRides((rides) => Boolean(rides.queued));

  async function askAndDelete() {
    // The figures in the question, and the code that is kept, must be the server's of this moment.
    const { claimIdr, claimCode, needsCode } = (await query.refetch({ throwOnError: true })).data;
    if (needsCode) {
      return setCodeRequest(
        await api.requestCode({ identifier: me.phone ?? me.email, language: i18n.language }),
      );
    }
    const agreed = await ask({
      title: t('settings.deletion.question'),
      message: t('settings.deletion.final'),
      facts:
        claimIdr > 0
          ? [{ label: t('settings.claim.amount'), value: format.idr(claimIdr), total: true }]
          : undefined,
      confirmLabel: t('settings.deletion.confirm'),
      cancelLabel: t('settings.deletion.keep'),
      destructive: true,
    });
    if (agreed) await deleteAccount(claimCode);
  }
  const deletion = useMutation({ mutationFn: askAndDelete, networkMode: 'always', onError: checkClaims });

  function goOnConfirmed() {
    setCodeRequest(null);
    deletion.mutate();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <>
          <Notice tone="accent" message={hasQueuedRide && t('settings.deletion.queuedRide')} />
          <Notice tone="bad" message={deletion.error && describeError(deletion.error)} />
          <Button
            kind="danger"
            label={t('settings.deletion.title')}
            disabled={!query.data || hasQueuedRide}
            busy={deletion.isPending}
            onPress={deletion.mutate}
          />
        </>
      }
    >
      <Loaded query={query} skeleton={[170, 120]}>
        {(preview) => <WhatIsLeft preview={preview} />}
      </Loaded>
      <Section title={t('settings.deletion.data')}>
        <RowGroup>
          <Row
            icon="trash-outline"
            tone="bad"
            title={t('settings.deletion.erased')}
            subtitle={t('settings.deletion.erasedAbout')}
          />
          <Row
            icon="archive-outline"
            tone="info"
            title={t('settings.deletion.kept')}
            subtitle={t('settings.deletion.keptAbout')}
          />
          <DownloadRow />
        </RowGroup>
      </Section>
      {codeRequest && (
        <ConfirmWithCode
          request={codeRequest}
          onConfirmed={goOnConfirmed}
          onClose={() => setCodeRequest(null)}
        />
      )}
    </Screen>
  );
}
