import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: "core", include: ["test/core/**/*.test.ts"] } },
      { extends: true, test: { name: "roster", include: ["test/roster/**/*.test.ts"] } },
    ],
  },
});
