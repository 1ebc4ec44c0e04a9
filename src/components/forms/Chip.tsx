import { Button, type ButtonProps } from "../base/Button";
import { Dot } from "../base/Dot";

interface Props extends ButtonProps {
  chosen: boolean;
  color?: string;
  role?: "radio" | "checkbox";
}

export function Chip({ chosen, color, role = "radio", ...props }: Props) {
  return (
    <Button
      role={role}
      aria-checked={chosen}
      look={chosen ? "chosen" : "plain"}
      before={color !== undefined && <Dot color={color} hollow={role === "checkbox" && !chosen} />}
      {...props}
    />
  );
}
