import { useTranslation } from 'react-i18next';
import Chips from '../../components/forms/Chips';
import Row from '../../components/layout/Row';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import Section from '../../components/layout/Section';
import SwitchRow from '../../components/forms/SwitchRow';
import { signOut } from '../../context/account';
import { useDrafts } from '../../context/drafts';
import { ask } from '../../context/overlays';
import { useHasUnsentRuns } from '../../context/runs';
import { useFormat } from '../../hooks/useFormat';
import LanguageChips from '../account/LanguageChips';
import ClaimNotice from '../account/ClaimNotice';
import DownloadRow from './DownloadRow';
import { useSettings } from './useSettings';

const HIDDEN_END_M = 200;

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [settings, change] = useSettings();
  const open = (screen) => () => navigation.navigate(screen);
  const hasUnsentRuns = useHasUnsentRuns();
  const hasDrafts = useDrafts(({ drafts }) => drafts.length > 0);
  const mutedCount = settings.mutedKinds.length;

  async function confirmSignOut() {
    const agreed = await ask({
      title: t('account.profile.signOutTitle'),
      message: [
        hasUnsentRuns && t('runs.signOutWarning'),
        hasDrafts && t('community.draft.signOutWarning'),
        t('account.profile.signOutMessage'),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('account.profile.signOut'),
      destructive: true,
    });
    if (agreed) await signOut();
  }

  return (
    <Screen title={t('settings.title')}>
      <ClaimNotice />
      <Section title={t('account.profile.language')}>
        <LanguageChips />
      </Section>
      <Section title={t('settings.units.title')}>
        <Chips
          layout="fill"
          label={t('settings.units.title')}
          options={['km', 'mi'].map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={settings.units}
          onChange={(units) => change({ units })}
        />
      </Section>
      <Section title={t('settings.privacy')}>
        <RowGroup>
          <Row
            icon="notifications-outline"
            title={t('settings.alerts.title')}
            subtitle={
              mutedCount > 0 ? t('settings.alerts.muted', { count: mutedCount }) : t('settings.alerts.allOn')
            }
            onPress={open('Alerts')}
          />
          <SwitchRow
            icon="eye-off-outline"
            title={t('settings.runEnds.title')}
            subtitle={t('settings.runEnds.about', { distance: format.distance(HIDDEN_END_M) })}
            value={settings.hideRunEnds}
            onChange={(hideRunEnds) => change({ hideRunEnds })}
          />
          <Row icon="ban-outline" title={t('community.blocked.title')} onPress={open('Blocked')} />
          <DownloadRow />
        </RowGroup>
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          <Row
            icon="key-outline"
            title={t(settings.hasPassword ? 'account.password.change' : 'account.password.set')}
            subtitle={settings.phone ?? settings.email}
            onPress={open('Password')}
          />
          <Row icon="phone-portrait-outline" title={t('settings.phones.title')} onPress={open('Phones')} />
          <Row icon="trash-outline" title={t('settings.deletion.title')} onPress={open('DeleteAccount')} />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon="log-out-outline"
          tone="bad"
          titleTone="bad"
          title={t('account.profile.signOut')}
          trailing={false}
          onPress={confirmSignOut}
        />
      </RowGroup>
    </Screen>
  );
}
