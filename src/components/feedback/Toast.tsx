import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { radius, space } from "../../styles/tokens";
import { AppText } from "../base/AppText";
import { Fade } from "../base/Fade";
import { Row } from "../base/Row";
import { surfaces } from "../base/surfaces";
import { Tappable } from "../base/Tappable";

interface Props {
  message: string;
  actions: { label: string; onPress: () => void }[];
}

export function Toast({ message, actions }: Props) {
  return (
    <View style={[surfaces.column, styles.place]}>
      <Fade>
        <Row wrap gap={0} style={[styles.toast, surfaces.floating]}>
          <AppText as="button" tone="onAction" style={styles.message}>
            {message}
          </AppText>
          {actions.map(({ label, onPress }) => (
            <Tappable key={label} onPress={onPress} style={styles.action}>
              <AppText as="button" tone="onAction">
                {label}
              </AppText>
            </Tappable>
          ))}
        </Row>
      </Fade>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  place: { position: "absolute", bottom: space.xl },
  toast: {
    justifyContent: "flex-end",
    borderRadius: radius.card,
    backgroundColor: theme.colors.toast,
  },
  message: { flexGrow: 1, flexBasis: 150, paddingLeft: space.lg, paddingVertical: 14 },
  action: { justifyContent: "center", paddingHorizontal: space.lg },
}));
