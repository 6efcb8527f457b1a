import type { ReactElement } from "react";
import { View } from "react-native";

import { WriteError } from "../../components/FieldError";
import { ListGroup } from "../../components/ListGroup";
import { ChoiceRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { BackHeader } from "../../components/ScreenHeader";
import { LANGUAGES } from "../../domain/settings";
import { useSetting, useSettingsMutation } from "../../hooks/useSettings";
import { useI18n } from "../../i18n";
import { LANGUAGE_NAMES } from "../../i18n/language";

export function LanguageScreen(): ReactElement {
  const { t } = useI18n();
  const selectedLanguage = useSetting("language");
  const mutation = useSettingsMutation();

  return (
    <Screen header={<BackHeader title={t("settings.language.title")} />}>
      <WriteError error={mutation.error} />
      <View role="radiogroup" aria-label={t("settings.language.title")}>
        <ListGroup>
          {(["system", ...LANGUAGES] as const).map((language) => (
            <ChoiceRow
              key={language}
              role="radio"
              label={
                language === "system" ? t("settings.language.system") : LANGUAGE_NAMES[language]
              }
              isChecked={language === selectedLanguage}
              onPress={() => mutation.mutate({ language })}
            />
          ))}
        </ListGroup>
      </View>
    </Screen>
  );
}
