import { BottomSheetProvider } from "@swmansion/react-native-bottom-sheet";
import { useFonts } from "expo-font";
import type { PropsWithChildren } from "react";

import glyphs from "../assets/nanoicons/icons.glyphmap.json";
import { Panel } from "./panel/Panel";
import { ShareDialog } from "./standIns/ShareDialog";

// A phone has these built into the app.
const FONTS = {
  "Geist-Regular": require("@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf"),
  "Geist-Medium": require("@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf"),
  "GeistMono-Regular": require("@expo-google-fonts/geist-mono/400Regular/GeistMono_400Regular.ttf"),
  [glyphs.m.f]: require("../assets/nanoicons/icons.ttf"),
};

export function PreviewPage({ children }: PropsWithChildren) {
  const [fontsLoaded] = useFonts(FONTS);
  return (
    <>
      <main className="phone" style={{ opacity: fontsLoaded ? 1 : 0 }}>
        <BottomSheetProvider>
          {children}
          <ShareDialog />
        </BottomSheetProvider>
      </main>
      <Panel />
    </>
  );
}
