const plugin = require('tailwindcss/plugin');
const { buildColorVariables, darkColors, lightColors } = require('./theme/colors');
const { radii, SCREEN_GUTTER } = require('./theme/layout');
const { fontFamilies, fontSizes } = require('./theme/typography');

const lightVariables = buildColorVariables(lightColors);
const darkVariables = buildColorVariables(darkColors);

const colors = Object.fromEntries(
  Object.keys(lightVariables).map(variable => [
    variable.replace('--', ''),
    `rgb(var(${variable}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [
    './App.tsx',
    './{components,navigation,screens,dev}/**/*.{ts,tsx}',
    '!./**/*.test.{ts,tsx}',
  ],
  presets: [require('nativewind/preset')],
  theme: {
    fontSize: fontSizes,
    extend: {
      colors,
      borderRadius: radii,
      fontFamily: fontFamilies,
      spacing: { gutter: `${SCREEN_GUTTER}px` },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': lightVariables,
        '@media (prefers-color-scheme: dark)': { ':root': darkVariables },
      }),
    ),
  ],
};
