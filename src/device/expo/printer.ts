import { Mutex } from "async-mutex";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { MINUTE } from "../../constants/time";
import { Refusal } from "../../utils/refusal";
import type { Printer, PrintJob } from "../printer";
import { publish } from "./cache";

// A print job can hang without ever failing.
const TIME_LIMIT = 3 * MINUTE;

const oneAtATime = new Mutex();

function print({ html, width, height, margin }: PrintJob): Promise<{ uri: string }> {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Refusal("The PDF took too long to make. Choose a shorter range, or CSV.")),
      TIME_LIMIT,
    );
    // Without textZoom, Android would enlarge the report by the phone's text size.
    printToFileAsync({ html, width, height, margins, textZoom: 100 })
      .then(resolve, reject)
      .finally(() => clearTimeout(timeout));
  });
}

export const printer: Printer = {
  needsCssMargins: Platform.OS === "android",
  async toPdf(job) {
    const { uri } = await oneAtATime.runExclusive(() => print(job));
    return publish(new File(uri), job.name, "pdf");
  },
};
