import { Button } from "../base/Button";
import { Notice } from "./Notice";

export function ReadFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <Notice title="The journal couldn’t be read" text="Nothing has been changed or lost.">
      <Button label="Try again" onPress={onRetry} />
    </Notice>
  );
}
