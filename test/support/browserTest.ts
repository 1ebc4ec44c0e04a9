import { existsSync } from "node:fs";

import { test as base, expect } from "@playwright/test";

import { drive } from "./driver";
import { PREVIEW_FOLDER, servePreview } from "./server";

export { expect };

/** Thursday, in London's winter. */
export const NOW = Date.parse("2027-01-07T09:41:00Z");

function isOwnFile(request, origin) {
  const url = new URL(request.url());
  if (url.protocol === "blob:" || url.protocol === "data:") return true;
  if (url.origin !== origin || request.method() !== "GET") return false;
  return (
    request.isNavigationRequest() ||
    (!url.search && existsSync(PREVIEW_FOLDER + decodeURIComponent(url.pathname)))
  );
}

/** Gathers what must never happen: a request for anything but the preview's files, or a word in the console. */
export function watchForNoise(context, origin) {
  const noise = [];
  context.on("request", (request) => isOwnFile(request, origin) || noise.push(request.url()));
  context.on("console", (message) => noise.push(`${message.text()} ${message.location().url}`));
  context.on("weberror", (error) => noise.push(error.error().stack));
  context.pages().forEach((page) => page.on("websocket", (socket) => noise.push(socket.url())));
  return noise;
}

export const test = base.extend({
  origin: [
    async ({ browserName: _ }, provide) => {
      const server = await servePreview();
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],

  /** A fresh install, open on Home at NOW. */
  async app({ page, context, origin }, provide) {
    const noise = watchForNoise(context, origin);
    await page.clock.install({ time: NOW });
    await page.addInitScript(() => {
      window.spoken = [];
      document.ariaNotify = (text) => window.spoken.push(text);
    });
    const app = drive(page, origin);
    await app.open();
    await provide({ ...app, noise, spoken: () => page.evaluate(() => window.spoken) });
    expect(noise).toEqual([]);
  },
});
