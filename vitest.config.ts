import { defineConfig } from "vitest/config";

const projects = {
  contract: "contract/src/**/*.test.ts",
  server: "server/src/**/*.test.ts",
  app: "app/**/*.node.test.ts",
  tools: "{scripts,bench}/**/*.test.ts",
  operations: "e2e/operations/*.test.ts",
  // Only `npm run test:cluster` and `npm run test:package` ask for these.
  ...(process.env.TEST_PACKAGE && { package: "e2e/package/*.test.ts" }),
  ...(process.env.TEST_S3_URL && { cluster: "e2e/cluster/*.test.ts" }),
};

export default defineConfig({
  test: {
    // These only catch a hang: no test measures time.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
    projects: Object.entries(projects).map(([name, files]) => ({
      extends: true,
      test: { name, include: [files] },
    })),
  },
});
