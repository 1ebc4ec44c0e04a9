import type { ReactNode } from "react";

import { durationInBrief } from "../../data/duration";
import { SectionHeading } from "../base/Label";
import { Row } from "../base/Row";
import { Chip } from "./Chip";

interface Props {
  heading: string;
  lengths: number[];
  chosen: number | undefined;
  /** Anything longer is not offered. */
  longest?: number;
  /** Undefined when the chosen chip is tapped again. */
  onChange: (length: number | undefined) => void;
  children?: ReactNode;
}

export function LengthChips({
  heading,
  lengths,
  chosen,
  longest = Infinity,
  onChange,
  children,
}: Props) {
  return (
    <>
      <SectionHeading text={heading} />
      <Row wrap gap={6} role="group" aria-label={heading}>
        {lengths.map((length) => (
          <Chip
            key={length}
            grow
            role="checkbox"
            label={durationInBrief(length)}
            chosen={length === chosen}
            disabled={length > longest && length !== chosen}
            onPress={() => onChange(length === chosen ? undefined : length)}
          />
        ))}
        {children}
      </Row>
    </>
  );
}
