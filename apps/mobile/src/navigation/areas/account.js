import EditProfileScreen from '../../screens/account/EditProfileScreen';
import PasswordScreen from '../../screens/account/PasswordScreen';
import ProfileScreen from '../../screens/account/ProfileScreen';
import HomeScreen from '../../screens/home/HomeScreen';
import InboxScreen from '../../screens/inbox/InboxScreen';
import PushToasts from '../../screens/inbox/PushToasts';

export default {
  tab: { name: 'Home', path: '', icon: 'home', label: 'account.home.tab', component: HomeScreen },
  screens: {
    Profile: { path: 'profile', component: ProfileScreen },
    EditProfile: { path: 'profile/edit', component: EditProfileScreen },
    Password: { path: 'profile/password', component: PasswordScreen },
    Inbox: { path: 'inbox', component: InboxScreen },
  },
  Background: PushToasts,
};
