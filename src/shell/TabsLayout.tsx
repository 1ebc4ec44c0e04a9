import { Tabs } from "expo-router/js-tabs";
import { Fragment } from "react";

import { useAppSelector } from "../hooks/useStore";
import { TabBar, TABS } from "./TabBar";
import { useZoneRecovery } from "./useZoneRecovery";

export function TabsLayout() {
  useZoneRecovery();
  const generation = useAppSelector((state) => state.journal.generation);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // A restore or an erase mounts the tabs anew, so nothing of the old journal stays in them.
      screenLayout={({ children }) => <Fragment key={generation}>{children}</Fragment>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
