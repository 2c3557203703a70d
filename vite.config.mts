import { resolve } from 'node:path';
import { defineConfig } from 'vite';

/** Libraries ship their browser halves as `.web.*` files. */
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Each port has its own cache and build, so that several simulators can run from one checkout. */
const port = Number(process.env.SIMULATOR_PORT ?? 5173);
const inProject = (path: string) => resolve(import.meta.dirname, path);

export default defineConfig(({ mode }) => ({
    root: inProject('dev'),
    cacheDir: inProject(`node_modules/.vite/${port}`),
    define: { __DEV__: mode !== 'production', global: 'globalThis' },
    resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
    server: { port },
    preview: { port },
    build: {
        outDir: inProject(`build/simulator/${port}`),
        emptyOutDir: true,
        chunkSizeWarningLimit: 4000,
        rolldownOptions: {
            input: [inProject('dev/index.html'), inProject('dev/app.html')],
            // The libraries' 'use client' lines mean nothing here.
            checks: { moduleLevelDirective: false },
        },
    },
}));
