import assert from "node:assert/strict";
import { test } from "node:test";

import { callsForAdvice } from "../../src/data/advice";
import {
  isComplete,
  parseWholeNumber,
  readingProblems,
} from "../../src/editor/reading/readingInput";
import { addReading, editReading, removeEntry } from "../../src/store/writes/entries";
import { launch } from "../support/headlessApp";

function blockedFields(systolic, diastolic, pulse = "") {
  const [s, d, p] = [systolic, diastolic, pulse].map(parseWholeNumber);
  const problems = readingProblems({ systolic: s, diastolic: d, pulse: p, notes: "" }, {}, 0);
  return Object.keys(problems).filter((field) => problems[field]);
}

test("bounds are inclusive", () => {
  assert.deepEqual(blockedFields("60", "30", "30"), []);
  assert.deepEqual(blockedFields("260", "160", "220"), []);
  assert.deepEqual(blockedFields("59", "29", "29"), ["systolic", "diastolic", "pulse"]);
  assert.deepEqual(blockedFields("261", "161", "221"), ["systolic", "diastolic", "pulse"]);
});

test("only whole numbers are taken, in any keyboard's digits", () => {
  assert.deepEqual(
    [" 128", "١٢٨", "۱۲۸", "१२८", "１２８"].map(parseWholeNumber),
    [128, 128, 128, 128, 128],
  );
  assert.equal(parseWholeNumber(" "), null);
  for (const typed of ["120.5", "1e2", "0x80", "+120", "12 0", ""])
    assert.deepEqual(blockedFields(typed, "70"), ["systolic"]);
});

test("systolic must exceed diastolic", () => {
  assert.deepEqual(blockedFields("90", "90"), ["systolic"]);
});

test("advice is given from 180 systolic or 120 diastolic", () => {
  const readings = [
    [180, 80],
    [150, 120],
    [179, 119],
    [265, 150],
    [280, null],
    [NaN, null],
  ];
  assert.deepEqual(
    readings.map((pair) => callsForAdvice(...pair)),
    [true, true, false, true, true, false],
  );
});

test("the focus moves on only when no further digit could keep the value in range", () => {
  assert.deepEqual(
    ["12", "128", "95", "26", "280"].map((typed) => isComplete("systolic", typed)),
    [false, true, true, false, false],
  );
  assert.deepEqual(
    ["8", "82", "10", "105"].map((typed) => isComplete("diastolic", typed)),
    [false, true, false, true],
  );
});

test("advice on one reading outlasts the correction or deletion of another", async () => {
  const app = await launch();
  for (const systolic of [200, 190, 182]) {
    await app.dispatch(
      addReading({
        measuredAt: Date.now() - systolic,
        systolic,
        diastolic: 80,
        pulse: null,
        arm: "left",
        position: "sitting",
        notes: "",
      }),
    );
  }
  const [first, second, third] = await app.entries();
  await app.dispatch(editReading(second.id, { systolic: 130 }));
  await app.dispatch(removeEntry(third));
  assert.deepEqual(app.state().flags.adviceFor, [first.id]);
});
