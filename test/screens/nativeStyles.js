// Stands in for global.css: registers the stylesheet that globalSetup compiled, as Metro would.
/* global beforeEach */
const { readFileSync } = require('node:fs');
const { registerCSS, setupAllComponents } = require('react-native-css-interop/test');

const css = readFileSync('.local/phone.css', 'utf8');

setupAllComponents();
beforeEach(() => registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^-(-tw|moz)-'] }));
