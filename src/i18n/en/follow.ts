export const follow = {
  title: 'Follow live',
  recentre: 'Recentre',
  speed: 'Speed',
  limit: 'Limit',
  today: 'Today',
};
