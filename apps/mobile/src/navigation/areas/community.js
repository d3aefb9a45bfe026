export default {
  tab: { name: 'Feed', path: 'feed', icon: 'people', label: 'community.feed.title' },
  screens: {
    Compose: { path: 'compose' },
    Post: { path: 'posts/:postId' },
    FindPeople: { path: 'people' },
    Person: { path: 'people/:userId' },
    Follows: { path: 'people/:userId/:side' },
    Blocked: { path: 'profile/blocked' },
  },
};
