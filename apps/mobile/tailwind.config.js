const { colorVariables, tailwindColors } = require('../../packages/contract/src/palette');

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: ['./{app,components,features}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: tailwindColors,
      // React Native's own list in a browser, so that the browser's inputs match the text beside them.
      fontFamily: {
        sans: ['-apple-system', 'BlinkMacSystemFont', '"Segoe UI"', 'Roboto', 'Helvetica', 'Arial', 'sans-serif'],
      },
      keyframes: { rise: { from: { opacity: 0, transform: 'translateY(24px)' } } },
      animation: { rise: 'rise 180ms ease-out' },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': colorVariables('light'), '.dark:root': colorVariables('dark') })],
};
