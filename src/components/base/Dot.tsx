import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { size } from "../../styles/tokens";

interface Props {
  color: string;
  hollow?: boolean;
  diameter?: number;
}

export function Dot({ color, hollow = false, diameter = size.dot }: Props) {
  return <View style={styles.dot(color, hollow, diameter)} />;
}

const styles = StyleSheet.create({
  dot: (color: string, hollow: boolean, diameter: number) => ({
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    borderWidth: hollow ? 2 : 0,
    borderColor: color,
    backgroundColor: hollow ? "transparent" : color,
  }),
});
