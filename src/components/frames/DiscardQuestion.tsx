import type { SheetControl } from "../../hooks/useSheet";
import { Confirmation } from "./Confirmation";

/** Its subject is the way out that the user was taking. */
export function DiscardQuestion({ control }: { control: SheetControl & { subject?: () => void } }) {
  return (
    <Confirmation
      destructive
      control={control}
      title="Discard your changes?"
      message="What you have entered here hasn’t been saved."
      cancel="Keep editing"
      confirm="Discard"
      onConfirm={() => control.subject?.()}
    />
  );
}
