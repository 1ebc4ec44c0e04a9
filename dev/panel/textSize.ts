import { UnistylesRuntime } from "react-native-unistyles";

import { GROWTH_LIMITS, type TextRole, textRoles } from "../../src/styles/textRoles";

const KEY = "largeText";

export const hasLargeText = sessionStorage.getItem(KEY) === "true";

/** Styles that are on the page already would keep their old sizes, so this reloads it. */
export function setLargeText(on: boolean) {
  sessionStorage.setItem(KEY, String(on));
  location.reload();
}

/** Does to the themes what a phone's text size setting does to each piece of text. */
export function scaleText(scale: number) {
  const roles = Object.entries(textRoles).map(([name, role]) => {
    const growth = Math.min(scale, GROWTH_LIMITS[name as TextRole] ?? scale);
    return [
      name,
      { ...role, fontSize: role.fontSize * growth, lineHeight: role.lineHeight * growth },
    ];
  });
  for (const name of ["light", "dark"] as const) {
    UnistylesRuntime.updateTheme(name, (theme) => ({ ...theme, text: Object.fromEntries(roles) }));
  }
}
