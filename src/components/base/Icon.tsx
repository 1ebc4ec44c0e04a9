import type { ComponentProps } from "react";
import { createNanoIconSet } from "react-native-nano-icons";
import { useUnistyles } from "react-native-unistyles";

import glyphs from "../../../assets/nanoicons/icons.glyphmap.json";
import type { ColorRole } from "../../styles/themes";

const IconSet = createNanoIconSet(glyphs);
const RIGID = { flexShrink: 0 };

/** An icon in colours of the caller's own. */
export function Glyph(props: Pick<ComponentProps<typeof IconSet>, "name" | "size" | "color">) {
  return <IconSet allowFontScaling={false} style={RIGID} {...props} />;
}

export type IconName = keyof typeof glyphs.i;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorRole;
}

export function Icon({ name, size = 22, tone = "text" }: Props) {
  const { theme } = useUnistyles();
  return <Glyph name={name} size={size} color={theme.colors[tone]} />;
}
