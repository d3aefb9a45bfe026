import ComposeScreen from '../../screens/community/compose/ComposeScreen';
import FeedScreen from '../../screens/community/feed/FeedScreen';
import BlockedScreen from '../../screens/community/people/BlockedScreen';
import FindPeopleScreen from '../../screens/community/people/FindPeopleScreen';
import FollowsScreen from '../../screens/community/people/FollowsScreen';
import PersonScreen from '../../screens/community/people/PersonScreen';
import PostScreen from '../../screens/community/post/PostScreen';

export default {
  tab: { name: 'Feed', path: 'feed', icon: 'people', label: 'community.feed.title', component: FeedScreen },
  screens: {
    Compose: { path: 'compose', component: ComposeScreen },
    Post: { path: 'posts/:postId', component: PostScreen },
    FindPeople: { path: 'people', component: FindPeopleScreen },
    Person: { path: 'people/:userId', component: PersonScreen },
    Follows: { path: 'people/:userId/:side', component: FollowsScreen },
    Blocked: { path: 'profile/blocked', component: BlockedScreen },
  },
};
