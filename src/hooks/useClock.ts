import type { Clock } from "../data/timeText";
import { selectSettings } from "../store/slices/journal";
import { useAppSelector } from "./useStore";
import { useToday } from "./useTime";

export function useClock(): Clock {
  const today = useToday();
  const clock24h = useAppSelector((state) => selectSettings(state).clock24h);
  return { today, clock24h };
}
