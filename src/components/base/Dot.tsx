import { size } from "../../styles/tokens";
import { Glyph } from "./Icon";

interface Props {
  color: string;
  hollow?: boolean;
  diameter?: number;
}

/** A glyph, not a styled view, so a row that scrolls in with another colour needs no new style. */
export function Dot({ color, hollow, diameter = size.dot }: Props) {
  return <Glyph name={hollow ? "ring" : "dot"} size={diameter} color={color} />;
}
