import { router } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { Platform, useWindowDimensions, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "../components/base/AppText";
import { Button } from "../components/base/Button";
import { Icon } from "../components/base/Icon";
import { RoundButton } from "../components/base/RoundButton";
import { Row } from "../components/base/Row";
import { surfaces } from "../components/base/surfaces";
import { Tappable } from "../components/base/Tappable";
import { Dock } from "../components/frames/Dock";
import { radius, size, space } from "../styles/tokens";

export const TABS = [
  { route: "index", label: "Journal", icon: "book-open", Action: NewEntryButton },
  { route: "history", label: "History", icon: "chart-bar", Action: ExportButton },
  { route: "settings", label: "Settings", icon: "cog-6-tooth", Action: null },
] as const;

// VoiceOver has no role for a tab.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

// The narrowest screen that fits a labelled button beside the tabs, in multiples of its text size.
const ROOM_FOR_A_LABEL = 25;

function NewEntryButton() {
  return (
    <RoundButton
      look="primary"
      icon="plus"
      label="New entry"
      onPress={() => router.navigate("/entry/new")}
    />
  );
}

function ExportButton() {
  const { width, fontScale } = useWindowDimensions();
  const { theme } = useUnistyles();
  const button = {
    look: "primary",
    label: "Export",
    onPress: () => router.navigate("/export"),
  } as const;
  return width / (theme.text.button.fontSize * fontScale) < ROOM_FOR_A_LABEL ? (
    <RoundButton icon="arrow-up-tray" {...button} />
  ) : (
    <Button large {...button} />
  );
}

/** The tab capsule, and the current tab's main action beside it. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { Action } = TABS[state.index]!;

  function choose(index: number) {
    const { key, name } = state.routes[index]!;
    // The current tab's list hears this and scrolls to its top.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Dock>
      <Row spread>
        <View role="tablist" style={[styles.capsule, surfaces.outlined, surfaces.floating]}>
          {TABS.map(({ label, icon }, index) => {
            const current = index === state.index;
            return (
              <Tappable
                key={label}
                role={TAB_ROLE}
                aria-label={label}
                aria-selected={current}
                onPress={() => choose(index)}
                style={[styles.tab, current && styles.current]}
              >
                <Icon name={icon} tone={current ? "text" : "secondary"} />
                {current && <AppText as="tab">{label}</AppText>}
              </Tappable>
            );
          })}
        </View>
        {Action && <Action />}
      </Row>
    </Dock>
  );
}

const styles = StyleSheet.create((theme) => ({
  capsule: {
    flexDirection: "row",
    height: size.action,
    padding: space.xs,
    borderRadius: radius.capsule,
    backgroundColor: theme.colors.raised,
  },
  tab: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.panel,
  },
  current: { paddingHorizontal: 14, backgroundColor: theme.colors.canvas },
}));
