import { BottomSheetProvider } from "@swmansion/react-native-bottom-sheet";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { Canvas } from "../components/frames/Canvas";
import { DeadEnd } from "../components/frames/DeadEnd";
import { useDevice } from "../hooks/useDevice";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { openJournal } from "../store/writes/journal";
import { Screens } from "./Screens";
import { TapShield } from "./TapShield";

export function RootLayout() {
  const isOpen = useAppSelector((state) => state.journal.generation > 0);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <BottomSheetProvider>
          <WhenOpen isOpen={isOpen} />
        </BottomSheetProvider>
        {isOpen && <TapShield />}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Holds the screens back until the journal is open, so none shows an empty state by mistake. */
function WhenOpen({ isOpen }: { isOpen: boolean }) {
  const dispatch = useAppDispatch();
  const device = useDevice();
  const failure = useAppSelector((state) => state.journal.failure);
  const loading = !isOpen && failure === null;

  useEffect(() => {
    if (!loading) device.hideSplash();
  }, [device, loading]);

  if (loading) return <Canvas />;
  if (failure === null) return <Screens />;
  return (
    <DeadEnd
      title="Your journal couldn’t be opened"
      text={`${failure} Your journal has been left as it is.`}
      onRetry={() => dispatch(openJournal())}
    />
  );
}
