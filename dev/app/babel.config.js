module.exports = require('@centrespot/mobile/babel.config');
