const palettes = require('./src/components/theme/palettes.json');

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is a family of its own on phones.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    fontFamily: {
      regular: 'InterRegular',
      semibold: 'InterSemiBold',
      bold: 'InterBold',
      extrabold: 'InterExtraBold',
    },
    extend: { borderRadius: { card: '16px', control: '12px' }, maxWidth: { column: '560px' } },
  },
};
