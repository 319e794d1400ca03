import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

// `.web.js` picks the libraries' own web builds. Lull's source has no such twins.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// gifted-charts names these in a branch that reportPlatform.ts keeps it out of.
const external = ['react-native-linear-gradient', 'expo-linear-gradient'];

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    // The only alias is the platform itself. Stand-ins are handed in by startApp.
    alias: {'react-native': 'react-native-web'},
    extensions,
  },
  optimizeDeps: {rolldownOptions: {external, resolve: {extensions}}},
  build: {rolldownOptions: {external}},
  server: {host: '127.0.0.1'},
}));
