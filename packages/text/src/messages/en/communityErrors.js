export const communityFields = {
  empty_post: 'Write something, or add a photo, a run or a trip.',
  too_many_photos: 'A post can have 6 photos at most.',
  unknown_run: 'The linked run is not one of yours, or has been deleted.',
  unknown_trip: 'The linked trip is not one of yours.',
};

export const communityRefusals = {
  bad_image: 'Choose a JPEG, PNG or WebP picture.',
  image_too_large: 'A picture can have 65 megapixels at most, or 17 if it is progressive or a WebP.',
  follow_self: 'You cannot follow yourself.',
  following_too_many: 'You can follow 5,000 people at most.',
  own_post: 'This post is your own. You can delete it instead.',
  block_self: 'You cannot block yourself.',
  unblock_first: 'You have blocked this person. Unblock them first.',
  run_is_private: 'A private run cannot be shared. Change who can see it, or post without it.',
};
