import type { Mutex } from "async-mutex";

import type { Database } from "../db/database";
import type { Device } from "../device/device";

/** What every thunk and read is handed. */
export interface Services {
  db: Database;
  device: Device;
  starts: Mutex;
}
