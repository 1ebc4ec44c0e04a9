import * as v from "valibot";

import type { PickedFile } from "../device/files";
import { FORMAT, SCHEMA_VERSION, SIZE_LIMIT, UPGRADE_STEPS } from "./format";
import { invalidBackup } from "./invalidBackup";

async function readText(file: PickedFile): Promise<string> {
  if (file.size > SIZE_LIMIT.bytes)
    throw invalidBackup(`It is larger than ${SIZE_LIMIT.text}, which no backup is.`);
  const bytes = await file.bytes();
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw invalidBackup(
      "It isn’t UTF-8 text. It may be another type of file, damaged, or saved in another encoding.",
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const opening = /\S/.exec(text)?.[0];
    if (!opening) throw invalidBackup("It is empty.");
    if (opening === "{" || opening === "[")
      throw invalidBackup("Its JSON is cut off, damaged or nested too deeply.");
    throw invalidBackup("It isn’t JSON. A CSV or PDF export can’t be restored.");
  }
}

/** Gives a backup's contents in today's format, with its records still unchecked. */
export async function parseFile(file: PickedFile): Promise<object> {
  const json = parseJson(await readText(file));
  if (!v.is(v.object({ format: v.literal(FORMAT) }), json))
    throw invalidBackup("It is JSON, but not a journal backup.");
  if (!v.is(v.object({ schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) }), json)) {
    throw invalidBackup("Its “schemaVersion” isn’t a version number.");
  }
  if (json.schemaVersion > SCHEMA_VERSION) {
    throw invalidBackup("It was made by a newer version of Ebbnote. Update the app and try again.");
  }
  return UPGRADE_STEPS.slice(json.schemaVersion - 1).reduce<object>(
    (older, step) => step(older),
    json,
  );
}
