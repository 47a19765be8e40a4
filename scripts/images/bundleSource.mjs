import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

/** Bundles `entryUrl` with the app source that it imports, and returns the code. */
export async function bundleSource(entryUrl, format) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(entryUrl)],
    bundle: true,
    write: false,
    format,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl', '.jpg': 'dataurl', '.webp': 'dataurl' },
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env': '{}',
      'process.env.NODE_ENV': '"production"',
    },
  });
  return outputFiles[0].text;
}
