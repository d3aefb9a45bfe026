import { MUTABLE_KINDS } from '@bus-ticket-running/contract';
import { useTranslation } from 'react-i18next';
import Button from '../../components/buttons/Button';
import RowGroup from '../../components/layout/RowGroup';
import Screen from '../../components/frame/Screen';
import SwitchRow from '../../components/forms/SwitchRow';
import Text from '../../components/basics/Text';
import { toast } from '../../context/overlays';
import { describeError } from '../../services/wording/language';
import { PushChannel } from '../../services/device/pushChannel';
import { useSettings } from './useSettings';

const ICONS = {
  payments: 'card-outline',
  rides: 'bus-outline',
  events: 'ribbon-outline',
  runs: 'walk-outline',
  bookings: 'compass-outline',
  rewards: 'gift-outline',
  community: 'people-outline',
};

export default function AlertsScreen() {
  const { t } = useTranslation();
  const [{ mutedKinds }, change] = useSettings();
  const turn = (kind, isOn) =>
    change({ mutedKinds: isOn ? mutedKinds.filter((muted) => muted !== kind) : [...mutedKinds, kind] });

  return (
    <Screen title={t('settings.alerts.title')}>
      <Text tone="soft">{t('settings.alerts.about')}</Text>
      <RowGroup>
        {MUTABLE_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            icon={ICONS[kind]}
            title={t(`settings.alerts.kinds.${kind}.title`)}
            subtitle={t(`settings.alerts.kinds.${kind}.about`)}
            value={!mutedKinds.includes(kind)}
            onChange={(isOn) => turn(kind, isOn)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" tone="soft">
        {t('settings.alerts.always')}
      </Text>
      <Button
        kind="secondary"
        label={t('account.inbox.sendTest')}
        onPress={() => PushChannel.fireTest().catch((error) => toast(describeError(error)))}
      />
    </Screen>
  );
}
