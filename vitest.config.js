import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
	resolve: { alias: { "@": fileURLToPath(new URL("Mobile/src", import.meta.url)) } },
	test: {
		coverage: { provider: "v8", include: ["*/src/**"] },
		projects: [
			{
				extends: true,
				test: {
					name: "unit",
					include: ["*/tests/**/*.test.ts"],
					exclude: ["Mobile/tests/{browser,native}/**"],
					testTimeout: 60_000
				}
			},
			{
				extends: true,
				test: {
					name: "browser",
					include: ["Mobile/tests/browser/**/*.test.ts"],
					globalSetup: "Mobile/tests/browser/support/GlobalSetup.ts",
					testTimeout: 120_000,
					hookTimeout: 120_000,

					// A busy machine can reorder a real browser's input and frames.
					retry: process.env.CI ? 1 : 0,
					expect: { poll: { timeout: 20_000 } }
				}
			}
		]
	}
});
