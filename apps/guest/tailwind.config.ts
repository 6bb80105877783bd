import { colorVariables, tailwindColors } from '@gallery/contract/palette';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

/** The same typeface as the app has in a browser. */
const sans = ['-apple-system', 'BlinkMacSystemFont', '"Segoe UI"', 'Roboto', 'Helvetica', 'Arial', 'sans-serif'];

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  future: { hoverOnlyWhenSupported: true },
  theme: { extend: { colors: tailwindColors, fontFamily: { sans } } },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': colorVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': colorVariables('dark') },
      }),
    ),
  ],
} satisfies Config;
