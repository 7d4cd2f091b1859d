module.exports = require('./scripts/metro.cjs')(__dirname);
