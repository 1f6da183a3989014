module.exports = require('@centrespot/mobile/tailwind.config');
