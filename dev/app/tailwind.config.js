module.exports = require('@footlight/client/tailwind.config');
