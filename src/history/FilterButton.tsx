import type { ReactNode } from "react";

import { Button } from "../components/base/Button";
import { Icon } from "../components/base/Icon";
import { Sheet } from "../components/frames/Sheet";
import { SheetBody } from "../components/frames/SheetBody";
import { useSheet } from "../hooks/useSheet";

interface Props {
  title: string;
  value: string | undefined;
  /** What it is called when it filters nothing. */
  unset: string;
  onUnset: () => void;
  children: ReactNode;
}

export function FilterButton({ title, value, unset, onUnset, children }: Props) {
  const sheet = useSheet();

  function clear() {
    sheet.close();
    onUnset();
  }

  return (
    <>
      <Button
        label={value ?? unset}
        look={value ? "chosen" : "plain"}
        after={<Icon name="chevron-down" size={16} />}
        onPress={sheet.open}
      />
      <Sheet control={sheet} title={title}>
        <SheetBody
          actions={
            <>
              <Button large oneOf={2} label={unset} onPress={clear} />
              <Button large oneOf={2} look="primary" label="Done" onPress={sheet.close} />
            </>
          }
        >
          {children}
        </SheetBody>
      </Sheet>
    </>
  );
}
