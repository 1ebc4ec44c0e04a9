import { createFocusTrap } from "focus-trap";

import type { ScreenReader } from "../../src/device/screenReader";
import { switches } from "../switches";

declare global {
  interface Document {
    ariaNotify?(text: string): void;
  }
}

export const screenReader: ScreenReader = {
  // A page can't tell.
  isOn: async () => switches.get().screenReaderOn,
  announce: (text) => document.ariaNotify?.(text),
  holdFocus(sheet) {
    const dialog = sheet as unknown as HTMLElement;
    const title = dialog.querySelector("h2")!;
    title.tabIndex = -1;
    const trap = createFocusTrap(dialog, {
      initialFocus: title,
      fallbackFocus: title,
      allowOutsideClick: true,
      escapeDeactivates: false,
      preventScroll: true,
    }).activate();
    return () => void trap.deactivate();
  },
};
