module.exports = require('@footlight/client/app.config');
