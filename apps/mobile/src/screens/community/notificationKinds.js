const target = ({ postId }) => ['Post', { postId }];

export const communityKinds = {
  new_follower: {
    icon: 'person-add-outline',
    tone: 'info',
    words: 'community.inbox.follower',
    target: ({ userId }) => ['Person', { userId }],
  },
  post_commented: { icon: 'chatbubble-outline', tone: 'info', words: 'community.inbox.comment', target },
  post_hidden: { icon: 'eye-off-outline', tone: 'bad', words: 'community.inbox.hidden', target },
  post_restored: { icon: 'eye-outline', tone: 'good', words: 'community.inbox.restored', target },
  post_removed: {
    icon: 'trash-outline',
    tone: 'bad',
    words: ({ ground }) => `community.inbox.removed.${ground}`,
  },
};
