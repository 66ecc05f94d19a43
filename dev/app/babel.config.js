module.exports = require('@footlight/client/babel.config');
