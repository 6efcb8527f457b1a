export interface MailDraft {
  recipient: string;
  subject: string;
  body: string;
}

export interface MailComposer {
  /** Resolves `false` when no mail app can take the draft. It never tells whether mail was sent. */
  composeMail(draft: MailDraft): Promise<boolean>;
}
