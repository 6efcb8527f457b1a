import { type ReactElement, useEffect } from "react";
import { BackHandler } from "react-native";

import { Button } from "../../../components/Button";
import { useI18n } from "../../../i18n";
import { BiometricsOffer } from "../setup/BiometricsOffer";
import { NewPasscodeForm } from "../setup/NewPasscodeForm";
import { LockScreen } from "../unlock/LockScreen";
import { VerificationScreen } from "../unlock/VerificationScreen";
import { useLockActions, useLockState } from "../useLockStore";

/** Shows the open prompt or else the lock screen, and keeps Android Back from the hidden stack. */
export function LockLayer(): ReactElement {
  const { t } = useI18n();
  const { closePrompt } = useLockActions();
  const prompt = useLockState((state) => state.prompt);

  useEffect(() => {
    // The newest listener runs first, and the router has registered its own before this one.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (prompt) closePrompt();
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [prompt, closePrompt]);

  const cancelButton = (
    <Button variant="text" size="small" label={t("common.cancel")} onPress={closePrompt} />
  );

  switch (prompt?.type) {
    case undefined:
      return <LockScreen />;
    case "verification":
      return (
        <VerificationScreen
          allowsBiometrics={prompt.allowsBiometrics}
          headerAction={cancelButton}
        />
      );
    case "newPasscode":
      return <NewPasscodeForm headerAction={cancelButton} />;
    case "biometricsOffer":
      return <BiometricsOffer kind={prompt.kind} />;
  }
}
