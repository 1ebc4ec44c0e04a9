import type { ReactNode } from "react";

import type { FormExit } from "../../hooks/useFormExit";
import { Button } from "../base/Button";
import { DraftBoundary } from "../feedback/DraftBoundary";
import { BackButton } from "./BackButton";
import { DiscardQuestion } from "./DiscardQuestion";
import { Screen } from "./Screen";

interface Props {
  exit: FormExit;
  isNew?: boolean;
  /** Stands between Back and Save. */
  extraAction?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ exit, isNew, extraAction, children }: Props) {
  return (
    <Screen
      error={exit.error}
      actions={
        <>
          <BackButton closes={isNew} />
          {extraAction}
          <Button large grow look="primary" label="Save" onPress={exit.save} />
        </>
      }
    >
      <DraftBoundary>{children}</DraftBoundary>
      <DiscardQuestion control={exit.discarding} />
    </Screen>
  );
}
