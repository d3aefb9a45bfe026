export default {
  screens: {
    Settings: { path: 'settings' },
    Alerts: { path: 'settings/notifications' },
    Phones: { path: 'settings/phones' },
    DeleteAccount: { path: 'settings/delete' },
    Claims: { path: 'refund' },
  },
};
