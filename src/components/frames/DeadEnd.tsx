import { router } from "expo-router";
import { ScrollView, View } from "react-native";

import { Button } from "../base/Button";
import { surfaces } from "../base/surfaces";
import { Message } from "../feedback/Message";
import { Canvas } from "./Canvas";
import { Dock } from "./Dock";

const CENTRED = { flexGrow: 1, justifyContent: "center" } as const;

interface Props {
  title: string;
  text: string;
  /** Without it, the way out is back to the journal. */
  onRetry?: () => void;
}

/** A whole screen for something that can't be shown. It needs no provider, so it outlives a crash. */
export function DeadEnd({ title, text, onRetry }: Props) {
  const wayOut = onRetry
    ? { label: "Try again", onPress: onRetry }
    : { label: "Go to the journal", onPress: () => router.dismissTo("/") };
  return (
    <Canvas>
      <ScrollView contentContainerStyle={CENTRED}>
        <View style={surfaces.column}>
          <Message title={title} text={text} />
        </View>
      </ScrollView>
      <Dock>
        <Button large look="primary" {...wayOut} />
      </Dock>
    </Canvas>
  );
}
