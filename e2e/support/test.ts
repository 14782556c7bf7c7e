import { test as base, expect } from "@playwright/test";

import { AppPage } from "./AppPage";

export { expect };

/** Fails any test in which the page throws an error or sends a request to another origin. */
export const test = base.extend<{ app: AppPage }>({
  app: [
    async ({ page, context, baseURL }, runTest) => {
      const pageErrors = [];
      const requestUrls = [];
      page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
      page.on("websocket", (socket) => requestUrls.push(socket.url()));
      context.on("request", (request) => requestUrls.push(request.url()));

      await runTest(new AppPage(page));

      const externalUrls = requestUrls.filter((url) => new URL(url).origin !== baseURL);
      expect(pageErrors, "Page errors").toEqual([]);
      expect(externalUrls, "Requests to another origin").toEqual([]);
    },
    { auto: true },
  ],
});
