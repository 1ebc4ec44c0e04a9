/** The colours that a kind can be given, by their spoken names. Both themes use them as they are. */
export const KIND_COLORS = {
  Violet: "#8B6FE0",
  Teal: "#1A9486",
  Blue: "#3B86D9",
  Orange: "#CF6A28",
  Pink: "#D4558F",
  Green: "#6B9229",
  Ochre: "#A8821A",
  Slate: "#7B8494",
} as const;
