const { getDefaultConfig } = require('expo/metro-config');
const buildSqliteWorker = require('@dealbook/mobile/scripts/build-sqlite-worker');

buildSqliteWorker(__dirname);

module.exports = getDefaultConfig(__dirname);
