import { StyleSheet } from "react-native-unistyles";

import type { ColorRole } from "../../styles/themes";
import { radius, size } from "../../styles/tokens";
import { Icon, type IconName } from "./Icon";
import { surfaces } from "./surfaces";
import { Tappable } from "./Tappable";

const LOOKS = {
  primary: { fill: "action", ink: "onAction" },
  raised: { fill: "raised", ink: "text" },
  danger: { fill: "raised", ink: "danger" },
  flat: { fill: "control", ink: "text" },
} satisfies Record<string, Record<"fill" | "ink", ColorRole>>;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  small?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, look = "raised", small, ...props }: Props) {
  const { fill, ink } = LOOKS[look];
  return (
    <Tappable
      aria-label={label}
      style={[
        styles.round(fill, small ? size.target : size.action),
        look === "flat" ? surfaces.outlined : surfaces.floating,
      ]}
      {...props}
    >
      <Icon name={icon} tone={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create((theme) => ({
  round: (fill: ColorRole, diameter: number) => ({
    width: diameter,
    height: diameter,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.capsule,
    backgroundColor: theme.colors[fill],
  }),
}));
