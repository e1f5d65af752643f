import { Fragment, type ReactElement } from "react";

import { CoveredScreen } from "@/components/ui/covered-screens";
import { AccountScope } from "@/session/account-scope";

/** Goes around each screen of each navigator. The tabs are a navigator, and scope their own screens. */
export function screenLayout({ route, children }: { route: { name: string }; children: ReactElement }): ReactElement {
  const Scope = route.name === "(tabs)" ? Fragment : AccountScope;
  return (
    <CoveredScreen>
      <Scope>{children}</Scope>
    </CoveredScreen>
  );
}
