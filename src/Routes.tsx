import { ExpoRoot } from "expo-router";

// In a file of its own, or Fast Refresh would start the app over whenever a route is added.
export function Routes() {
  return <ExpoRoot context={require.context("./app", true, /\.tsx$/)} />;
}
