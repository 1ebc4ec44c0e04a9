import type { EventKind } from "../data/types";
import { selectKind } from "../store/slices/journal";
import { useAppSelector } from "./useStore";

/** A kind that has entries can't be deleted, so an event always has one. */
export function useKindOf({ kindId }: { kindId: string }): EventKind {
  return useAppSelector((state) => selectKind(state, kindId)!);
}
