import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Card } from "../base/Card";
import { Row } from "../base/Row";

interface Props {
  title?: string;
  text: string;
  /** For news that needs no action. Otherwise it is set in the warning colours. */
  quiet?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({ title, text, quiet, children }: Props) {
  useAnnouncement(title ? `${title}. ${text}` : text);
  return (
    <Card style={!quiet && styles.warning}>
      <View accessible style={styles.words}>
        {title !== undefined && (
          <AppText as="button" tone={quiet ? "text" : "warning"}>
            {title}
          </AppText>
        )}
        <AppText as="small" tone={quiet ? "secondary" : "warning"}>
          {text}
        </AppText>
      </View>
      {children !== undefined && <Row wrap>{children}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  warning: { backgroundColor: theme.colors.warningFill },
  words: { gap: space.hair },
}));
