import type { StyleProp, TextStyle } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "../base/AppText";

interface Props {
  message: string | undefined;
  centered?: boolean;
  style?: StyleProp<TextStyle>;
}

export function InlineError({ message, ...props }: Props) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" as="small" tone="danger" {...props}>
      {message}
    </AppText>
  );
}
