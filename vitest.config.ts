import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    // Each backend worker holds up to about 25 of PostgreSQL's default 100 connections.
    maxWorkers: 2,
    projects: [
      { extends: true, test: { name: "core", include: ["test/core/**/*.test.ts"] } },
      { extends: true, test: { name: "roster", include: ["test/roster/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "backend",
          include: ["test/backend/**/*.test.ts"],
          globalSetup: "test/support/global-setup.ts",
          // Files have separate servers and databases, so they can share loaded modules.
          isolate: false,
        },
      },
    ],
  },
});
