import { randomUUID } from "node:crypto";

import { openSqlite } from "./sqlite";

/** A device whose files, flags and reminders are in memory, where a test can look at them. */
export function createTestDevice({ sqlite = openSqlite(), ...overrides } = {}) {
  const seen = {
    cache: new Map(),
    shared: [],
    printed: [],
    spoken: [],
    flags: null,
    reminder: "off",
    asked: 0,
  };
  const phone = {
    notificationsAllowed: true,
    screenReaderOn: false,
    region: "GB",
    uses24HourClock: true,
  };

  function cache(name, type, text) {
    seen.cache.set(name, text);
    return { uri: name, name, type };
  }

  return {
    sqlite,
    seen,
    phone,
    appVersion: "1.0.0",
    openDatabase: async () => sqlite,
    flagStorage: { read: async () => seen.flags, write: async (text) => void (seen.flags = text) },
    files: {
      async create(name, type) {
        const part = `${name}.part`;
        let size = 0;
        cache(part, type, "");
        return {
          async append(text) {
            cache(part, type, seen.cache.get(part) + text);
            return (size += Buffer.byteLength(text));
          },
          async finish() {
            const text = seen.cache.get(part);
            seen.cache.delete(part);
            return cache(name, type, text);
          },
          abandon: async () => void seen.cache.delete(part),
        };
      },
      share: async (file) => void seen.shared.push(file),
      pickFile: async () => null,
      pickFolder: async () => null,
      remove: async ({ uri }) => void seen.cache.delete(uri),
      async sweep(before) {
        seen.sweptBefore = before;
        if (before > Date.now()) seen.cache.clear();
      },
    },
    printer: {
      needsCssMargins: true,
      async toPdf(job) {
        seen.printed.push(job);
        return cache(job.name, "pdf", job.html);
      },
    },
    reminders: {
      isAllowed: async () => phone.notificationsAllowed,
      async askPermission() {
        seen.asked++;
        return phone.notificationsAllowed;
      },
      schedule: async (frequency) => void (seen.reminder = frequency),
      async openSystemSettings() {},
    },
    screenReader: {
      isOn: async () => phone.screenReaderOn,
      announce: (text) => void seen.spoken.push(text),
    },
    locale: () => ({ timeZone: "Europe/London", firstWeekday: 1, ...phone }),
    newId: randomUUID,
    haptic() {},
    matchAppearance() {},
    hideSplash() {},
    restart() {},
    ...overrides,
  };
}
