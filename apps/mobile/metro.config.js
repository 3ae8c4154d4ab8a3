const { getDefaultConfig } = require('expo/metro-config');
const buildSqliteWorker = require('./scripts/build-sqlite-worker');

buildSqliteWorker(__dirname);

module.exports = getDefaultConfig(__dirname);
