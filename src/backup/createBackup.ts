import dayjs from "dayjs";

import { BLOOD_PRESSURE } from "../data/entry";
import type { Instant } from "../data/types";
import { countEntries, scanEntries } from "../db/repositories/entries";
import { readKinds } from "../db/repositories/kinds";
import type { CachedFile, FileWriter } from "../device/files";
import type { Sql } from "../device/sql";
import { writeFile } from "../device/writeFile";
import type { Thunk } from "../store/store";
import type { Progress } from "../utils/progress";
import { Refusal } from "../utils/refusal";
import { entryRecord, FORMAT, kindRecord, SCHEMA_VERSION, SIZE_LIMIT, toIso } from "./format";

const withoutBrackets = (value: object) => JSON.stringify(value).slice(1, -1);

async function writeSnapshot(
  sql: Sql,
  header: object,
  append: FileWriter["append"],
  progress: Progress,
) {
  const kinds = await readKinds(sql);
  const total = await countEntries(sql);
  let done = 0;

  async function write(text: string) {
    if ((await append(text)) <= SIZE_LIMIT.bytes) return;
    throw new Refusal(
      `A backup can be at most ${SIZE_LIMIT.text}, and this journal is larger. Export it as CSV to keep a copy.`,
    );
  }

  async function writeList(key: string, topicIds: string[]) {
    await write(`,\n"${key}":[`);
    await scanEntries(sql, { topicIds }, { notes: true }, async (page, soFar) => {
      await write((soFar > page.length ? ",\n" : "") + withoutBrackets(page.map(entryRecord)));
      done += page.length;
      await progress(done / total);
    });
    await write("]");
  }

  await write(`{${withoutBrackets({ ...header, kinds: kinds.map(kindRecord) })}`);
  await writeList(
    "events",
    kinds.map(({ id }) => id),
  );
  await writeList("bloodPressure", [BLOOD_PRESSURE.id]);
  await write("}\n");
}

/** Writes the journal as it stands at one moment, `at`, a page at a time. */
export const createBackup =
  (progress: Progress): Thunk<{ file: CachedFile; at: Instant }> =>
  (_, __, { db, device }) =>
    db.transaction(async (sql) => {
      const at = Date.now();
      const name = `journal-backup-${dayjs(at).format("YYYY-MM-DD-HHmm")}.json`;
      const header = {
        format: FORMAT,
        schemaVersion: SCHEMA_VERSION,
        createdAt: toIso(at),
        appVersion: device.appVersion,
      };
      const file = await writeFile(device.files, { name, type: "json" }, (append) =>
        writeSnapshot(sql, header, append, progress),
      );
      return { file, at };
    });
