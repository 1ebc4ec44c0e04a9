import { textRoles } from "./textRoles";

const light = {
  text: textRoles,
  colors: {
    canvas: "#EEEEEE",
    sheet: "#F5F5F4",
    card: "#FAFAF9",
    raised: "#FFFFFF",
    control: "#FFFFFF80",
    line: "#DEDAD7",
    divider: "#EEEEEE",
    track: "#D6D1CD",
    switchedOn: "#0C0A09",
    text: "#0C0A09",
    secondary: "#57534D",
    muted: "#6B645E",
    action: "#0C0A09",
    onAction: "#FFFFFF",
    toast: "#1C1917",
    danger: "#B91C1C",
    dangerFill: "#B91C1C",
    warning: "#92400E",
    warningFill: "#FBEFD9",
    scrim: "#0C0A0959",
    shadow: "#0C0A0914",
  },
};

const dark: typeof light = {
  text: textRoles,
  colors: {
    canvas: "#171412",
    sheet: "#1E1A18",
    card: "#24201D",
    raised: "#2F2A27",
    control: "#44403B59",
    line: "#3A3531",
    divider: "#171412",
    track: "#443E39",
    switchedOn: "#8C837B",
    text: "#E7E2DC",
    secondary: "#BEB9B6",
    muted: "#A8A29E",
    action: "#6B635C",
    onAction: "#FAF7F3",
    toast: "#44403B",
    danger: "#F29C9C",
    dangerFill: "#8F2B27",
    warning: "#F0B562",
    warningFill: "#3A2C17",
    scrim: "#00000099",
    shadow: "#00000040",
  },
};

export const themes = { light, dark };

export type ColorRole = keyof typeof light.colors;
