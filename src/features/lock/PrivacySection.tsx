import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { FieldError, WriteError } from "../../components/FieldError";
import { ListGroup } from "../../components/ListGroup";
import { ChoiceRow, ListRow } from "../../components/ListRow";
import { Notice } from "../../components/Notice";
import { OptionSheet } from "../../components/OptionSheet";
import { Section } from "../../components/Section";
import { LOCK_DELAYS_SECONDS } from "../../domain/settings";
import { useSetting, useSettingsMutation } from "../../hooks/useSettings";
import { useI18n } from "../../i18n";
import { BIOMETRIC_ICONS } from "./biometricIcons";
import { useBiometricsActivation } from "./useBiometricsActivation";
import { useLockActions, useLockState } from "./useLockStore";

export function PrivacySection(): ReactElement {
  const { t } = useI18n();
  const actions = useLockActions();
  const isLockEnabled = useSetting("lockEnabled");
  const areBiometricsEnabled = useSetting("biometricsEnabled");
  const delaySeconds = useSetting("lockAfterSeconds");
  const biometricKind = useLockState((state) => state.biometricKind);
  const delayChange = useSettingsMutation();
  const activation = useBiometricsActivation();
  const deactivation = useMutation({ mutationFn: (disable: () => Promise<void>) => disable() });
  const [isDelaySheetOpen, setIsDelaySheetOpen] = useState(false);
  const [isPasscodeChanged, setIsPasscodeChanged] = useState(false);

  function runAfterPasscode(action: () => unknown): void {
    setIsPasscodeChanged(false);
    void actions
      .requestVerification({ allowsBiometrics: false })
      .then((isVerified) => isVerified && action());
  }

  function toggleLock(): void {
    if (isLockEnabled) runAfterPasscode(() => deactivation.mutate(actions.disableLock));
    else void actions.requestNewPasscode();
  }

  function toggleBiometrics(): void {
    if (areBiometricsEnabled) deactivation.mutate(actions.disableBiometrics);
    else runAfterPasscode(() => activation.mutate());
  }

  function changePasscode(): void {
    runAfterPasscode(() => actions.requestNewPasscode().then(setIsPasscodeChanged));
  }

  return (
    <Section title={t("lock.settings.title")}>
      <ListGroup>
        <ChoiceRow
          role="switch"
          icon="lock-closed"
          label={t("lock.settings.appLock")}
          isChecked={isLockEnabled}
          onPress={toggleLock}
        />
        {isLockEnabled && biometricKind && (
          <ChoiceRow
            role="switch"
            icon={BIOMETRIC_ICONS[biometricKind]}
            label={t(`lock.biometrics.${biometricKind}.name`)}
            isChecked={areBiometricsEnabled}
            onPress={toggleBiometrics}
          />
        )}
        {isLockEnabled && (
          <>
            <ListRow
              icon="clock"
              label={t("lock.settings.lockAfter")}
              value={t(`lock.settings.delay.${delaySeconds}s`)}
              onPress={() => setIsDelaySheetOpen(true)}
            />
            <ListRow
              icon="key"
              label={t("lock.settings.changePasscode")}
              onPress={changePasscode}
            />
          </>
        )}
      </ListGroup>
      <WriteError error={deactivation.error ?? activation.error ?? delayChange.error} />
      {isLockEnabled && activation.data === false && (
        <FieldError message={t("lock.biometrics.notRecognized")} />
      )}
      {isPasscodeChanged && <Notice message={t("lock.settings.passcodeChanged")} />}
      <OptionSheet
        isOpen={isDelaySheetOpen}
        title={t("lock.settings.lockAfter")}
        options={LOCK_DELAYS_SECONDS.map((value) => ({
          value,
          label: t(`lock.settings.delay.${value}s`),
        }))}
        selectedValue={delaySeconds}
        onSelect={(lockAfterSeconds) => delayChange.mutate({ lockAfterSeconds })}
        onClose={() => setIsDelaySheetOpen(false)}
      />
    </Section>
  );
}
