import { type ReactElement, useEffect, useState } from "react";
import { Text } from "react-native";

import { AppRoot } from "../src/AppRoot";
import type { Services } from "../src/services";

/** Renders the app once seeding has finished. */
export function PreparedApp({
  servicesPromise,
}: {
  servicesPromise: Promise<Services>;
}): ReactElement | null {
  const [content, setContent] = useState<ReactElement | null>(null);
  useEffect(() => {
    servicesPromise.then(
      (services) => setContent(<AppRoot services={services} />),
      (error: unknown) =>
        setContent(<Text>Seeding failed. Close other preview tabs. {String(error)}</Text>),
    );
  }, [servicesPromise]);
  return content;
}
