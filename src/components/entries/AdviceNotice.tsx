import type { ReactNode } from "react";

import { Notice } from "../feedback/Notice";

const ADVICE =
  "Rest for a few minutes and measure again. If it stays this high, seek medical advice straight away. " +
  "With symptoms such as chest pain, breathlessness, weakness or trouble speaking, call your emergency number now.";

export function AdviceNotice({
  title = "About this reading",
  children,
}: {
  title?: string;
  children?: ReactNode;
}) {
  return (
    <Notice title={title} text={ADVICE}>
      {children}
    </Notice>
  );
}
