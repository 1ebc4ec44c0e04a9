import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== "background";

export function useInForeground(): boolean {
  return useSyncExternalStore(subscribe, isInForeground);
}
