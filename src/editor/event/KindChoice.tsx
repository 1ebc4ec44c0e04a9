import { Choice } from "../../components/forms/Choice";
import type { EventKind } from "../../data/types";

interface Props {
  kinds: EventKind[];
  value: EventKind;
  onChange: (kind: EventKind) => void;
}

export function KindChoice({ kinds, ...props }: Props) {
  return (
    <Choice
      label="Kind"
      options={kinds}
      nameOf={({ name }) => name}
      colorOf={({ color }) => color}
      {...props}
    />
  );
}
