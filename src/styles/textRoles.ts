import { fonts } from "./tokens";

const role = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const textRoles = {
  title: role(fonts.medium, 30, 36),
  heading: role(fonts.medium, 20, 28),
  name: role(fonts.medium, 16, 24),
  button: role(fonts.medium, 15, 20),
  tab: role(fonts.medium, 15, 20),
  body: role(fonts.regular, 16, 24),
  small: role(fonts.regular, 14, 20),
  caption: role(fonts.regular, 12, 16),
  day: role(fonts.regular, 18, 24),
  timer: role(fonts.mono, 52, 60),
  numeral: role(fonts.mono, 32, 40),
  seconds: role(fonts.mono, 24, 32),
  figure: role(fonts.mono, 20, 28),
  value: role(fonts.mono, 16, 24),
  time: role(fonts.mono, 13, 18),
  tick: role(fonts.mono, 12, 16),
  capitals: {
    ...role(fonts.mono, 12, 16),
    letterSpacing: 1.2,
    textTransform: "uppercase" as const,
  },
};

export type TextRole = keyof typeof textRoles;

/** How far the phone's text size may enlarge a role that is large already or sits in a grid. */
export const GROWTH_LIMITS: Partial<Record<TextRole, number>> = {
  title: 1.4,
  heading: 1.7,
  tab: 1.15,
  day: 1.4,
  timer: 1.1,
  numeral: 1.2,
  seconds: 1.4,
  figure: 1.6,
  tick: 1.4,
};
