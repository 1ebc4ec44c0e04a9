import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "../components/base/Card";
import { Icon } from "../components/base/Icon";
import { Tappable } from "../components/base/Tappable";
import { KIND_COLORS } from "../constants/kindColors";
import { radius, size, space } from "../styles/tokens";

export function ColorChoice({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}) {
  return (
    <Card role="radiogroup" aria-label="Colour" style={styles.palette}>
      {Object.entries(KIND_COLORS).map(([name, color]) => {
        const chosen = color === value.toUpperCase();
        return (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChange(color)}
            style={styles.place}
          >
            <View style={[styles.ring, chosen && styles.chosen]}>
              <View style={styles.swatch(color)}>
                {chosen && <Icon name="check" tone="onAction" />}
              </View>
            </View>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  palette: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: space.sm },
  place: { width: "25%", alignItems: "center", paddingVertical: space.xs },
  ring: {
    padding: 3,
    borderRadius: radius.capsule,
    borderWidth: 2,
    borderColor: theme.colors.card,
  },
  chosen: { borderColor: theme.colors.text },
  swatch: (color: string) => ({
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.capsule,
    backgroundColor: color,
  }),
}));
