import { expect, test as baseTest } from "@playwright/test";

import { Preview } from "./Preview";

export { expect };

export const test = baseTest.extend<{
  preview: Preview;
  pageProblems: string[];
}>({
  preview: async ({ page }, provide) => {
    await provide(new Preview(page));
  },

  /** Fails the test on a console error, an uncaught error or a request to another origin. */
  pageProblems: [
    async ({ context, baseURL }, provide) => {
      const problems: string[] = [];
      context.on("console", (message) => {
        if (message.type() === "error") {
          problems.push(
            `Console error: ${message.text()} (${message.location().url})`,
          );
        }
      });
      context.on("weberror", (webError) =>
        problems.push(`Page error: ${webError.error().stack}`),
      );
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          problems.push(`External request: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});
