import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import { chromium } from "@playwright/test";

import { launchOptions } from "./chromium";

const FLAGS = [
  "--headless",
  "--remote-debugging-port=0",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-quic",
  "--disable-sync",
  "--disable-dev-shm-usage",
  "--window-size=500,1000",
  // Chromium won't start as root with its sandbox on.
  ...(process.getuid?.() === 0 ? ["--no-sandbox"] : []),
];

/** A browser in a process group of its own, so that all of it can be killed with no chance to tidy up. */
export async function launchKillable(profile) {
  const child = spawn(
    launchOptions.executablePath,
    [...FLAGS, ...launchOptions.args, `--user-data-dir=${profile}`, "about:blank"],
    {
      detached: true,
      stdio: ["ignore", "ignore", "pipe"],
    },
  );

  async function kill() {
    process.kill(-child.pid, "SIGKILL");
    await once(child, "close");
  }

  for await (const line of createInterface(child.stderr)) {
    const address = /ws:\/\/\S+/.exec(line)?.[0];
    if (!address) continue;
    const browser = await chromium.connectOverCDP(address);
    return { context: browser.contexts()[0], kill };
  }
  throw new Error("Chromium did not start");
}
