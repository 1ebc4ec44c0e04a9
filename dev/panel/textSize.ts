import { UnistylesRuntime } from "react-native-unistyles";

import { GROWTH_LIMITS, type TextRole, textRoles } from "../../src/styles/textRoles";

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
