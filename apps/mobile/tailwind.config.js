const { colorVariables, tailwindColors } = require('../../packages/contract/src/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: ['./{app,components,features}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: tailwindColors,
      keyframes: { rise: { from: { opacity: 0, transform: 'translateY(24px)' } } },
      animation: { rise: 'rise 180ms ease-out' },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': colorVariables('light'), '.dark:root': colorVariables('dark') })],
};
