import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";

import { DeadEnd } from "../components/frames/DeadEnd";
import { useDevice } from "../hooks/useDevice";

/** The error's own words are left out: they could quote the journal. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const device = useDevice();
  useEffect(() => device.hideSplash(), [device]);
  return (
    <DeadEnd
      title="Something went wrong"
      text="This screen couldn’t be shown. Your journal is safe, and any timer is still running."
      onRetry={retry}
    />
  );
}
