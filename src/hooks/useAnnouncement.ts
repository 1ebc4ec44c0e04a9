import { useEffect } from "react";

import { useDevice } from "./useDevice";

/** Has a screen reader say `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined) {
  const { screenReader } = useDevice();
  useEffect(() => {
    if (text) screenReader.announce(text);
  }, [screenReader, text]);
}
