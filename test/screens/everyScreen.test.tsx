import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { sampleJournal } from "../../dev/sampleJournal";
import { NOW, renderApp, wait } from "../support/renderApp";

// The router's test kit puts in Reanimated's mock, which lacks what the sortable list needs.
jest.dontMock("react-native-reanimated");

test.each([
  ["/history", "41:47"],
  ["/export", /^30 entries/],
  ["/settings", "mmHg · bpm"],
  ["/kinds", "A point in time"],
  ["/kinds/new", "Ask for severity"],
  ["/entry/new?mode=reading", "Sitting"],
  ["/backup", "This journal was restored from a file."],
  ["/about", "Version 1.0.0"],
  ["/erase", /your 41 entries/],
])("%s draws with the phone's own components", async (path, text) => {
  await renderApp(sampleJournal(NOW));
  act(() => router.navigate(path));
  await wait(0);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
