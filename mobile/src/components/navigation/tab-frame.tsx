import { router, usePathname } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { useEffect, useState, type ReactElement } from "react";

import { AccountScope } from "@/session/account-scope";
import { currentSession } from "@/storage/session-store";

import { screenLayout } from "./screen-layout";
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
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (
          <AccountScope>
            <TabBar {...props} />
          </AccountScope>
        )}
      >
        {APP_TABS.map((tab) => (
          <Tabs.Screen key={tab.route} name={tab.route} />
        ))}
      </Tabs>
      <GuestLanding />
    </>
  );
}
