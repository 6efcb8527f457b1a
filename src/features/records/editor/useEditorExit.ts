import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent } from "react";

import { navigateBack } from "../../../components/navigation";
import type { EditorParameters } from "./editorSetup";
import type { FormOutcome } from "./useRecordForm";

/**
 * Intercepts the close button, the dismiss gesture and Android Back while the draft is changed,
 * and leaves the editor once the form has an outcome.
 */
export function useEditorExit(
  isChanged: boolean,
  outcome: FormOutcome | null,
  onCloseAttempt: () => void,
): void {
  const navigation = useNavigation();
  const { id } = useLocalSearchParams<EditorParameters>();
  usePreventRemove(isChanged && outcome === null, onCloseAttempt);

  const leaveEditor = useEffectEvent(() => {
    const previousRoute = navigation.getState()?.routes.at(-2);
    const isAboveDetail = id !== undefined && previousRoute?.name === "record/[id]/index";
    // The detail of a deleted record has nothing to show, so it closes too.
    if (outcome === "deleted" && isAboveDetail) router.dismiss(2);
    else navigateBack();
  });

  useEffect(() => {
    if (outcome !== null) leaveEditor();
  }, [outcome]);
}
