import { reloadAppAsync } from "expo";
import { registerDevMenuItems } from "expo-dev-client";
import { Storage } from "expo-sqlite/kv-store";
import { type ReactElement, useEffect, useState } from "react";
import { Button, StyleSheet, View } from "react-native";

import { createDeviceServices } from "../../src/services/device";
import { applyParameters } from "../applyParameters";
import { ControlPanel } from "../ControlPanel";
import { PreparedApp } from "../PreparedApp";
import { formatParameters, type KeyValueStorage, parseParameters } from "../previewParameters";

const REQUESTED_PARAMETERS_KEY = "linen.requestedParameters";

const storage: KeyValueStorage = {
  getItem: (key) => Storage.getItemSync(key),
  setItem: (key, value) => Storage.setItemSync(key, value),
  removeItem: (key) => Storage.removeItemSync(key),
};

const parameters = parseParameters(storage.getItem(REQUESTED_PARAMETERS_KEY) ?? "");
// Its own storage name, so seeding never touches a real diary on the same phone.
const servicesPromise = applyParameters(createDeviceServices("linen-dev"), storage, parameters);

/** The dev entry on a phone. The developer menu opens the control panel. */
export function PhoneRoot(): ReactElement {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useEffect(() => {
    void registerDevMenuItems([
      { name: "Preview parameters", callback: () => setIsPanelOpen(true), shouldCollapse: true },
    ]);
  }, []);

  return (
    <>
      <PreparedApp servicesPromise={servicesPromise} />
      {isPanelOpen && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ControlPanel
            parameters={parameters}
            onChange={(nextParameters) => {
              storage.setItem(REQUESTED_PARAMETERS_KEY, formatParameters(nextParameters));
              void reloadAppAsync();
            }}
          />
          <Button title="Close" onPress={() => setIsPanelOpen(false)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", backgroundColor: "#dad5d1", gap: 12, justifyContent: "center" },
});
