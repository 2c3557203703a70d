import { defineConfig } from 'vite';

/** Libraries ship their browser halves as `.web.*` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig(({ mode }) => ({
    root: 'dev',
    define: { __DEV__: mode !== 'production', global: 'globalThis' },
    resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    build: { outDir: '../build/simulator', emptyOutDir: true },
}));
