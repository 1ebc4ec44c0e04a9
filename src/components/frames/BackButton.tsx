import { useNavigation } from "expo-router";

import { RoundButton } from "../base/RoundButton";

/** `closes` is for a screen that makes something new, which has no "before" to go back to. */
export function BackButton({ closes }: { closes?: boolean }) {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon={closes ? "x-mark" : "arrow-left"}
      label={closes ? "Close" : "Back"}
      onPress={navigation.goBack}
    />
  );
}
