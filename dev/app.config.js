module.exports = {
  name: 'Doodlecove',
  slug: 'doodlecove-dev',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: '../assets/images/icon.png',
  web: { favicon: '../assets/images/icon.png' },
};
