import assert from "node:assert/strict";
import { test } from "node:test";

import { checkReminder, chooseReminder } from "../../src/store/writes/settings";
import { launch } from "../support/headlessApp";
import { failOnce } from "../support/sqlite";
import { createTestDevice } from "../support/testDevice";

const reminderOf = (app) => ({
  setting: app.state().journal.settings.backupReminder,
  scheduled: app.device.seen.reminder,
  explained: app.state().flags.reminderBlocked,
});

test("the clock is first taken from the device, and then kept", async () => {
  const device = createTestDevice();
  device.phone.uses24HourClock = false;
  await launch(device);
  device.phone.uses24HourClock = true;
  assert.equal((await launch(device)).state().journal.settings.clock24h, false);
});

test("permission is asked only when the reminder is turned on", async () => {
  const app = await launch();
  await app.dispatch(checkReminder());
  await app.dispatch(chooseReminder("off"));
  assert.equal(app.device.seen.asked, 0);
  await app.dispatch(chooseReminder("monthly"));
  assert.equal(app.device.seen.asked, 1);
  assert.deepEqual(reminderOf(app), { setting: "monthly", scheduled: "monthly", explained: false });
});

test("a permission revoked later turns the reminder off and explains, until it is given back", async () => {
  const app = await launch();
  await app.dispatch(chooseReminder("weekly"));
  for (const allowed of [false, true]) {
    app.device.phone.notificationsAllowed = allowed;
    await app.dispatch(checkReminder());
    assert.deepEqual(reminderOf(app), { setting: "off", scheduled: "off", explained: !allowed });
  }
});

test("a reminder that can't be saved or scheduled stays off", async () => {
  const app = await launch();
  failOnce(app.device.sqlite);
  await assert.rejects(app.dispatch(chooseReminder("weekly")));
  app.device.reminders.schedule = () => Promise.reject(new Error("No alarms"));
  await assert.rejects(app.dispatch(chooseReminder("weekly")), /couldn’t set the reminder/);
  assert.deepEqual(reminderOf(app), { setting: "off", scheduled: "off", explained: false });
});
