import { colorVariables, tailwindColors } from '@gallery/contract/palette';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  future: { hoverOnlyWhenSupported: true },
  theme: { extend: { colors: tailwindColors } },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': colorVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': colorVariables('dark') },
      }),
    ),
  ],
} satisfies Config;
