import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './backend/src/models/schema.ts',
  out: './backend/migrations',
});
