module.exports = require('@footlight/client/metro.config');
