import type { Messages } from "../../messages";
import { backup } from "./backup";
import { calendar } from "./calendar";
import { common } from "./common";
import { customFields } from "./customFields";
import { editor } from "./editor";
import { health } from "./health";
import { history } from "./history";
import { legal } from "./legal";
import { lists } from "./lists";
import { lock } from "./lock";
import { membership } from "./membership";
import { onboarding } from "./onboarding";
import { record } from "./record";
import { settings } from "./settings";
import { startup } from "./startup";
import { statistics } from "./statistics";

export const zhHans: Messages = {
  backup,
  calendar,
  common,
  customFields,
  editor,
  health,
  history,
  legal,
  lists,
  lock,
  membership,
  onboarding,
  record,
  settings,
  startup,
  statistics,
};
