import { router, usePathname } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useEffect, useState, type ReactElement } from "react";

import { currentSession } from "@/storage/session-store";

import { coveredScreens } from "./covered-screens";
import { TabBar } from "./tab-bar";
import { APP_TABS } from "./tabs";

/** Home has nothing for a guest, who lands on Sections instead. Pressing its tab later still opens it. */
function GuestLanding(): null {
  const pathname = usePathname();
  const [landedAsGuest] = useState(pathname === "/" && !currentSession.get());
  useEffect(() => {
    if (landedAsGuest) router.replace("/sections");
  }, [landedAsGuest]);
  return null;
}

export function TabFrame(): ReactElement {
  return (
    <>
      <Tabs
        backBehavior="history"
        screenLayout={coveredScreens.layout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {APP_TABS.map((tab) => (
          <Tabs.Screen key={tab.route} name={tab.route} />
        ))}
      </Tabs>
      <GuestLanding />
    </>
  );
}
