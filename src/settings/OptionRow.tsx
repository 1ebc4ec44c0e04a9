import { View } from "react-native";

import { Group } from "../components/base/Group";
import { Icon } from "../components/base/Icon";
import { LinkRow, ListRow } from "../components/base/ListRow";
import { Sheet } from "../components/frames/Sheet";
import { SheetBody } from "../components/frames/SheetBody";
import { capitalise } from "../data/text";
import { useSheet } from "../hooks/useSheet";

interface Props<T extends string> {
  label: string;
  options: readonly T[];
  details: Partial<Record<T, string>>;
  value: T;
  onChange: (option: T) => void;
}

/** A setting with a few values, chosen in a sheet. */
export function OptionRow<T extends string>({
  label,
  options,
  details,
  value,
  onChange,
}: Props<T>) {
  const sheet = useSheet();

  function choose(option: T) {
    sheet.close();
    onChange(option);
  }

  return (
    <>
      <LinkRow label={label} value={capitalise(value)} onPress={sheet.open} />
      <Sheet control={sheet} title={label}>
        <SheetBody>
          <View role="radiogroup" aria-label={label}>
            <Group>
              {options.map((option) => (
                <ListRow
                  key={option}
                  role="radio"
                  aria-checked={option === value}
                  label={capitalise(option)}
                  detail={details[option]}
                  after={option === value && <Icon name="check" />}
                  onPress={() => choose(option)}
                />
              ))}
            </Group>
          </View>
        </SheetBody>
      </Sheet>
    </>
  );
}
