import { createNanoIconSet } from "react-native-nano-icons";
import { useUnistyles } from "react-native-unistyles";

import glyphs from "../../../assets/nanoicons/icons.glyphmap.json";
import type { ColorRole } from "../../styles/themes";

const Glyph = createNanoIconSet(glyphs);

export type IconName = keyof typeof glyphs.i;

interface Props {
  name: IconName;
  size?: number;
  tone?: ColorRole;
  /** A kind's own colour, in place of a tone. */
  color?: string;
}

export function Icon({ name, size = 22, tone = "text", color }: Props) {
  const { theme } = useUnistyles();
  return (
    <Glyph name={name} size={size} color={color ?? theme.colors[tone]} allowFontScaling={false} />
  );
}
