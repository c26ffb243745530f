import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  test: { maxWorkers: 3, testTimeout: 60_000, hookTimeout: 120_000 },
});
