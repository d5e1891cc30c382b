module.exports = require('../node-jest-config')(__dirname);
