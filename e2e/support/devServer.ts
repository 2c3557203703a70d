import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The server behind `npm run dev`, on a free port and with an empty cache, as a fresh clone meets it. */
export async function withDevServer(run: (origin: string) => Promise<void>) {
    const { createServer } = await import('vite');
    const scratch = await mkdtemp(join(tmpdir(), 'sidelong-'));
    const server = await createServer({
        configFile: join(__dirname, '../../vite.config.mts'),
        cacheDir: join(scratch, 'node_modules/.vite'),
        logLevel: 'error',
        server: { port: 0, watch: null },
    });
    try {
        await server.listen();
        await run(new URL(server.resolvedUrls!.local[0]!).origin);
    } finally {
        await server.close();
        await rm(scratch, { recursive: true });
    }
}
