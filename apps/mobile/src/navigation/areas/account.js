export default {
  tab: { name: 'Home', path: '', icon: 'home', label: 'account.home.tab' },
  screens: {
    Profile: { path: 'profile' },
    EditProfile: { path: 'profile/edit' },
    Password: { path: 'profile/password' },
    Inbox: { path: 'inbox' },
  },
};
