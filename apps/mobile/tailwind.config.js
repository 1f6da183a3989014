/* global __dirname */
const colors = require('./src/shared/styles/colors.json');

/** Even when unused, these make a browser resolve CSS variables or pseudo-elements on every element. */
const DISABLED_PLUGINS = [
  'backdropFilter',
  'backgroundOpacity',
  'borderOpacity',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'preflight',
  'ringWidth',
  'scrollSnapType',
  'textOpacity',
  'touchAction',
  'transform',
];

/** Each weight is a font family of its own. Phones use only the first entry of a stack. */
function getFontStack(name) {
  return [name, 'system-ui', 'sans-serif'];
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(DISABLED_PLUGINS.map((name) => [name, false])),
  // `Text` builds its colour class from a prop.
  safelist: Object.keys(colors).map((tone) => `text-${tone}`),
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontWeight: {},
    extend: {
      borderRadius: { sheet: '30px' },
      // Inputs set no line height, which misaligns their text on iOS.
      fontSize: { figure: ['2rem', '2.375rem'], input: '1rem', code: '1.5rem' },
      fontFamily: {
        regular: getFontStack('Inter_400Regular'),
        medium: getFontStack('Inter_500Medium'),
        semibold: getFontStack('Inter_600SemiBold'),
        bold: getFontStack('Inter_700Bold'),
        extrabold: getFontStack('Inter_800ExtraBold'),
      },
    },
  },
};
