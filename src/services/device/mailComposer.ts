import { openURL } from "expo-linking";
import { composeAsync } from "expo-mail-composer";

import type { MailComposer, MailDraft } from "../mailComposer";

async function openMailtoUrl({ recipient, subject, body }: MailDraft): Promise<boolean> {
  const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
  try {
    await openURL(`mailto:${recipient}?${query}`);
    return true;
  } catch {
    return false;
  }
}

async function composeMail(draft: MailDraft): Promise<boolean> {
  try {
    await composeAsync({ recipients: [draft.recipient], subject: draft.subject, body: draft.body });
    return true;
  } catch {
    // On iOS composeAsync requires an Apple Mail account; a mailto: URL reaches other mail apps.
    return openMailtoUrl(draft);
  }
}

export function createDeviceMailComposer(): MailComposer {
  return { composeMail };
}
