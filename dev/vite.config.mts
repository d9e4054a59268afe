import { defineConfig } from 'vite';

// Libraries keep their browser versions in .web files, and many ship JSX in .js files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    cacheDir: '../node_modules/.vite',
    define,
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
      },
    },
    build: {
      outDir: '../build/web',
      emptyOutDir: true,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: { moduleTypes },
    },
  };
});
