import type { SheetControl } from "../../hooks/useSheet";
import { AppText } from "../base/AppText";
import { Button } from "../base/Button";
import { Sheet } from "./Sheet";
import { SheetBody } from "./SheetBody";

interface Props {
  control: SheetControl;
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
  onConfirm: () => void;
}

export function Confirmation({
  control,
  title,
  message,
  confirm,
  cancel = "Cancel",
  destructive,
  onConfirm,
}: Props) {
  function accept() {
    // A second tap can land while the sheet slides away.
    if (!control.isOpen) return;
    control.close();
    onConfirm();
  }

  return (
    <Sheet control={control} title={title}>
      <SheetBody
        actions={
          <>
            <Button large oneOf={2} label={cancel} onPress={control.close} />
            <Button
              large
              oneOf={2}
              look={destructive ? "danger" : "primary"}
              label={confirm}
              onPress={accept}
            />
          </>
        }
      >
        <AppText tone="secondary">{message}</AppText>
      </SheetBody>
    </Sheet>
  );
}
