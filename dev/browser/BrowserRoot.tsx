import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { applyParameters } from "../applyParameters";
import { ControlPanel } from "../ControlPanel";
import { PreparedApp } from "../PreparedApp";
import {
  formatParameters,
  loadParameters,
  PARAMETER_NAMES,
  parseParameters,
  type PreviewParameters,
} from "../previewParameters";
import { createBrowserServices } from "./services";

const WIDE_WINDOW_WIDTH = 760;

// react-native-safe-area-context measures the padding of this element.
const PHONE_INSETS_CSS = `div[style*="safe-area-inset"] { padding: 47px 0 34px !important; }`;

// On a phone a covered screen keeps its layout. The browser's stack sets `display: none`, which
// makes FlashList measure its rows as empty and lose the scroll position.
const COVERED_SCREEN_CSS = `div[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

function getRequestedParameters(): PreviewParameters {
  const searchParameters = new URLSearchParams(location.search);
  const hasParameter = PARAMETER_NAMES.some((name) => searchParameters.has(name));
  return hasParameter ? parseParameters(location.search) : loadParameters(sessionStorage);
}

function PhoneSizedApp(): ReactElement {
  const [servicesPromise] = useState(() =>
    applyParameters(createBrowserServices(), sessionStorage, getRequestedParameters()),
  );
  return (
    <>
      <style>{PHONE_INSETS_CSS}</style>
      <style>{COVERED_SCREEN_CSS}</style>
      <PreparedApp servicesPromise={servicesPromise} />
    </>
  );
}

function FramedApp(): ReactElement {
  return (
    <View style={styles.page}>
      <iframe title="Linen" src={location.href} style={FRAME_STYLE} />
      <ControlPanel
        parameters={getRequestedParameters()}
        onChange={(parameters) => location.assign(`/?${formatParameters(parameters)}`)}
      />
    </View>
  );
}

export const BrowserRoot = window.innerWidth >= WIDE_WINDOW_WIDTH ? FramedApp : PhoneSizedApp;

const FRAME_STYLE = { border: 0, borderRadius: 44, height: "min(844px, 96vh)", width: 390 };

const styles = StyleSheet.create({
  page: {
    alignItems: "center",
    backgroundColor: "#dad5d1",
    flex: 1,
    flexDirection: "row",
    gap: 40,
    justifyContent: "center",
  },
});
