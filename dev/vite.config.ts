import type {ClientRequest, IncomingMessage} from 'node:http';
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin, type ProxyOptions} from 'vite';

// The rendering libraries ship their own browser files; the app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

/** Without this Babel plugin, Reanimated's animated styles never update. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /(\/src\/.*\.tsx?|\/@gorhom\/bottom-sheet\/.*\.js)$/,
        code: /react-native-reanimated|'worklet'/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['typescript', 'jsx']},
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}

/** A browser cannot set a WebSocket header, so the preview sends its token as the subprotocol. */
function moveTokenToHeader(proxyRequest: ClientRequest, request: IncomingMessage): void {
  proxyRequest.setHeader('Authorization', `Bearer ${request.headers['sec-websocket-protocol']}`);
}

export function createApiProxy(serverUrl: string): ProxyOptions {
  return {
    target: serverUrl,
    ws: true,
    rewrite: path => path.replace(/^\/api/, ''),
    configure: proxy => proxy.on('proxyReqWs', moveTokenToHeader),
  };
}

export default defineConfig(({command}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../node_modules/.vite',
  plugins: [createWorkletsPlugin()],
  define: {global: 'globalThis', __DEV__: String(command === 'serve')},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions, tsconfigPaths: true},
  optimizeDeps: {
    rolldownOptions: {moduleTypes, resolve: {extensions}, plugins: [createWorkletsPlugin()]},
  },
  build: {
    chunkSizeWarningLimit: 5000,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes, input: ['index.html', 'phone.html']},
  },
}));
