const pick = require('lodash/pick.js');

const productionConfig = require('../app.config.js');

// The other fields configure native builds, which the dev entry point does not make.
const SHARED_FIELDS = ['name', 'slug', 'version', 'scheme', 'orientation', 'userInterfaceStyle'];

module.exports = { ...pick(productionConfig, SHARED_FIELDS), platforms: ['ios', 'android', 'web'] };
