import type { Device } from "./device";

/** Tells the hand and the ear that a write is done. */
export function acknowledge(device: Device, news: string): void {
  device.haptic();
  device.screenReader.announce(news);
}
