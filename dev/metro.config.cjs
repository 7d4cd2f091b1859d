const path = require('node:path');

const config = require('../scripts/metro.cjs')(__dirname);

config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
