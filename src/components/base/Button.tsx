import type { ReactNode } from "react";
import type { AccessibilityProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorRole } from "../../styles/themes";
import { radius, size, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

const LOOKS = {
  primary: { fill: "action", edge: "action", text: "onAction" },
  plain: { fill: "control", edge: "line", text: "text" },
  resting: { fill: "control", edge: "line", text: "muted" },
  chosen: { fill: "raised", edge: "text", text: "text" },
  danger: { fill: "dangerFill", edge: "dangerFill", text: "onAction" },
} satisfies Record<string, Record<"fill" | "edge" | "text", ColorRole>>;

type Look = keyof typeof LOOKS;

export interface ButtonProps extends AccessibilityProps {
  label: string;
  onPress: () => void;
  look?: Look;
  large?: boolean;
  /** Takes a share of the room left in its row. */
  grow?: boolean;
  /** Grows to the same width as the rest of a row of this many, unless its label needs more. */
  oneOf?: number;
  disabled?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

/** The app's one capsule. Chips and quick buttons are this too. */
export function Button({
  label,
  look = "plain",
  large,
  grow,
  oneOf,
  before,
  after,
  ...props
}: ButtonProps) {
  return (
    <Tappable
      style={[
        styles.capsule(look),
        large && styles.large,
        (grow || oneOf !== undefined) && styles.grow,
        oneOf !== undefined && styles.share(oneOf),
      ]}
      {...props}
    >
      {before}
      <AppText as="button" tone={LOOKS[look].text} centered>
        {label}
      </AppText>
      {after}
    </Tappable>
  );
}

const styles = StyleSheet.create((theme) => ({
  capsule: (look: Look) => ({
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.capsule,
    borderWidth: 1,
    borderColor: theme.colors[LOOKS[look].edge],
    backgroundColor: theme.colors[LOOKS[look].fill],
  }),
  large: { minHeight: size.action, paddingHorizontal: space.xl },
  // A little under its share, to leave room for the gaps.
  share: (oneOf: number) => ({
    minWidth: `${100 / oneOf - 3}%`,
    paddingHorizontal: space.lg / oneOf,
  }),
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
}));
