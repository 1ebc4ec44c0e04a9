import type { ReactNode } from "react";
import { EaseView } from "react-native-ease";

import { useStillness } from "../../hooks/useStillness";
import { motion } from "../../styles/tokens";

export function Fade({ children }: { children: ReactNode }) {
  const still = useStillness();
  return (
    <EaseView
      initialAnimate={{ opacity: still ? 1 : 0 }}
      animate={{ opacity: 1 }}
      transition={{ type: "timing", duration: motion.fade }}
    >
      {children}
    </EaseView>
  );
}
