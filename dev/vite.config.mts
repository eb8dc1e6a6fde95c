import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser code in `.web.*` files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// The icon library requires this optional package only for fonts that load at run time.
const external = ['expo-font'];

export default defineConfig({
	root: import.meta.dirname,
	plugins: [react()],
	clearScreen: false,
	logLevel: 'warn',
	define: { __DEV__: 'true', global: 'globalThis', 'process.env': '{}' },
	resolve: {
		alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
		extensions,
	},
	server: { fs: { deny: ['.env', '**/.data/**', '**/.git/**'] } },
	optimizeDeps: { rolldownOptions: { external, resolve: { extensions } } },
	// Only the Playwright suites build the preview, and they load it from the same machine.
	build: { minify: false, reportCompressedSize: false, rolldownOptions: { external } },
});
