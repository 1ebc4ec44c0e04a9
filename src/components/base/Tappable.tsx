import { type ReactNode, useState } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { size } from "../../styles/tokens";
import { watchedValue } from "../../utils/watchedValue";

/** Where in the window a control was last tapped. */
export const lastTap = watchedValue({ x: 0, y: 0 });

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Every control is one of these: big enough for a thumb, and dimmed while pressed. */
export function Tappable({ onPress, style, ...props }: Props) {
  const [pressed, setPressed] = useState(false);
  return (
    <Pressable
      role="button"
      onPress={({ nativeEvent: { pageX: x, pageY: y } }) => {
        // A key press has no place.
        if (x && y) lastTap.set({ x, y });
        onPress();
      }}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
