export { CrashScreen as ErrorBoundary } from "../shell/CrashScreen";
export { RootLayout as default } from "../shell/RootLayout";

// A screen opened by a link has the tabs beneath it, so Back always leads somewhere.
export const unstable_settings = { anchor: "(tabs)" };
