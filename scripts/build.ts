import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';
import backend from '../backend/package.json';
import { fromRoot, runExpo, treeShaking } from './expo';

const web = fromRoot('backend/dist/web');

const buildServer = () =>
  build({
    entryPoints: [fromRoot('backend/src/main.ts')],
    outfile: fromRoot('backend/dist/server/main.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: Object.keys(backend.dependencies).filter((name) => !name.startsWith('@haulgate/')),
  });

async function buildWorker(): Promise<void> {
  const { manifestEntries } = await getManifest({
    globDirectory: web,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    // Expo keeps the icon font under assets/node_modules, which the default would skip.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
  });
  await build({
    entryPoints: [fromRoot('push/worker/worker.ts')],
    outfile: join(web, 'worker.js'),
    bundle: true,
    minify: true,
    define: { 'self.__WB_MANIFEST': JSON.stringify(manifestEntries) },
  });
}

async function compressWeb(): Promise<void> {
  for (const name of await readdir(web, { recursive: true })) {
    if (!/\.(html|js|css|ttf)$/.test(name)) continue;
    const path = join(web, name);
    const content = await readFile(path);
    await writeFile(`${path}.gz`, gzipSync(content, { level: 9 }));
    await writeFile(`${path}.br`, brotliCompressSync(content));
  }
}

await rm(fromRoot('backend/dist'), { recursive: true, force: true });
await buildServer();
await runExpo('mobile', ['export', '--platform', 'web', '--output-dir', web], treeShaking);
await buildWorker();
await compressWeb();
console.log('Built backend/dist.');
