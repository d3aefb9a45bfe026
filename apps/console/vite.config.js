import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 1500 },
  // `npm run dev` passes everything but the console itself to a running server.
  server: { proxy: { '^/(?!console/)': `http://127.0.0.1:${process.env.PORT ?? 3000}` } },
});
