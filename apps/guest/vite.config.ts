import { fileURLToPath } from 'node:url';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

/** Two hundred guests ask for the same files within a minute, so they are compressed once, here. */
const precompress: Plugin = {
  name: 'precompress',
  generateBundle: {
    order: 'post',
    handler(_, bundle) {
      for (const [name, file] of Object.entries(bundle)) {
        if (!/\.(js|css)$/.test(name)) continue;
        const source = file.type === 'chunk' ? file.code : file.source;
        this.emitFile({ type: 'asset', fileName: `${name}.br`, source: brotliCompressSync(source) });
        this.emitFile({ type: 'asset', fileName: `${name}.gz`, source: gzipSync(source, { level: 9 }) });
      }
    },
  },
};

export default defineConfig({
  base: '/guest/',
  plugins: [react(), precompress],
  // Guests bring old phones.
  build: { target: ['es2020', 'safari15', 'chrome90'], modulePreload: { polyfill: false } },
  css: {
    postcss: { plugins: [tailwind(fileURLToPath(new URL('tailwind.config.ts', import.meta.url))), autoprefixer()] },
  },
});
