module.exports = require('@dealbook/mobile/scripts/metro-config')(__dirname);
