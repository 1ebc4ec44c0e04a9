import { Row } from "../base/Row";
import { Chip } from "./Chip";

export interface ChoiceProps<T> {
  /** The group's name, for screen readers. */
  label: string;
  options: readonly T[];
  value: T | undefined;
  nameOf: (option: T) => string;
  onChange: (option: T) => void;
}

/** One of a few, as chips that share a row. With `colorOf` they are kinds, and keep their own widths. */
export function Choice<T>({
  label,
  options,
  value,
  nameOf,
  colorOf,
  onChange,
}: ChoiceProps<T> & { colorOf?: (option: T) => string }) {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={nameOf(option)}
          oneOf={colorOf ? undefined : options.length}
          label={nameOf(option)}
          color={colorOf?.(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
