module.exports = require('@centrespot/mobile/create-metro-config')(__dirname);
