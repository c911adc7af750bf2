const {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
} = require('../app.config.js');

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
