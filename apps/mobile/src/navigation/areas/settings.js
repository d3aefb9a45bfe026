import AlertsScreen from '../../screens/settings/AlertsScreen';
import ClaimsScreen from '../../screens/settings/ClaimsScreen';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen';
import PhonesScreen from '../../screens/settings/PhonesScreen';
import SettingsScreen from '../../screens/settings/SettingsScreen';

export default {
  screens: {
    Settings: { path: 'settings', component: SettingsScreen },
    Alerts: { path: 'settings/notifications', component: AlertsScreen },
    Phones: { path: 'settings/phones', component: PhonesScreen },
    DeleteAccount: { path: 'settings/delete', component: DeleteAccountScreen },
    Claims: { path: 'refund', component: ClaimsScreen },
  },
};
