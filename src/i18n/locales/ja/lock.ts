import type { Messages } from "../../messages";

export const lock: Messages["lock"] = {
  // The messages from `keypad` to `deletion` show while locked, so none names the diary's subject.
  keypad: {
    deleteDigit: "最後の桁を削除",
    progress: "%{total}桁中%{entered}桁を入力済み",
  },
  entry: {
    title: "パスコードを入力",
    verificationTitle: "本人確認",
    verificationHint: "続けるにはパスコードを入力してください。",
    wrong: "パスコードが違います。もう一度お試しください。",
    cooldown: "試行回数が多すぎます。再試行まで%{time}",
    cooldownAnnouncement: { other: "試行回数が多すぎます。%{count}秒後にもう一度お試しください。" },
    delayed:
      "空き容量が不足している可能性があります。確認に30秒かかるため、Linenを開いたままお待ちください。",
    failed: "パスコードを確認できませんでした。もう一度お試しください。",
    unreadableTitle: "パスコードを確認できません",
    unreadableMessage:
      "デバイスのセキュアストレージから応答がありません。何も削除されていません。もう一度試すか、デバイスを再起動してください。",
    missingTitle: "Linenのロックを解除できません",
    missingMessage:
      "デバイスのセキュアストレージにパスコードが見つかりません。再起動しても解決しない場合、再び使うにはすべてのデータを削除するしかありません。その後、バックアップを復元できます。",
  },
  biometrics: {
    face: {
      name: "顔認証",
      use: "顔認証を使用",
      offerTitle: "顔認証でロックを解除しますか？",
    },
    fingerprint: {
      name: "指紋認証",
      use: "指紋認証を使用",
      offerTitle: "指紋認証でロックを解除しますか？",
    },
    unlockPrompt: "Linenのロックを解除",
    usePasscode: "パスコードを使用",
    changed: "このデバイスの指紋または顔の登録が変更されたため、Linenでの使用を停止しました。",
    notRecognized: "認証できなかったため、オフのままです。もう一度お試しいただけます。",
  },
  forgot: {
    title: "パスコードをお忘れですか？",
    message:
      "パスコードは復元もリセットもできません。再び使うには、すべてのデータを削除して最初からやり直すしかありません。バックアップがあれば、その後で復元できます。",
    biometricsHint:
      "今はまだパスコードなしでロックを解除できます。先にロックを解除し、「設定」でバックアップを作成してください。",
    ownerPrompt: "ご自身のデバイスであることを確認します",
    ownerFailed:
      "すべてのデータを削除するには、ご自身のデバイスであることの確認が必要です。何も削除されていません。",
  },
  deletion: {
    action: "すべてのデータを削除",
    firstTitle: "すべてのデータを削除しますか？",
    firstMessage:
      "Linenのすべての記録、リスト、設定が、パスコードとともにこのデバイスから削除されます。ほかの場所に保存したバックアップは残り、メンバーシップは解約されません。",
    finalTitle: "この操作は取り消せません",
    finalMessage:
      "Linenはほかにコピーを保管していません。バックアップがなければ、何も元に戻せません。",
    acknowledgement: "元に戻せないことを理解しました",
    confirm: "すべて削除",
  },
  setup: {
    skip: "スキップ",
    notNow: "今はしない",
    chooseTitle: "パスコードを設定",
    changeTitle: "新しいパスコード",
    chooseHint:
      "パスコードは復元できません。忘れた場合は、すべてのデータを削除するしかありません。",
    confirmTitle: "もう一度入力",
    confirmHint: "間違いがないか確かめるため、同じパスコードをもう一度入力してください。",
    startOver: "やり直す",
    mismatch: "パスコードが一致しません。同じものを2回入力してください。",
    lengthLabel: "パスコードの桁数",
    length: { other: "%{count}桁" },
    biometricsMessage:
      "パスコードを設定しました。パスコードはいつでも使えます。このデバイスに指紋や顔を登録している人も、Linenのロックを解除できるようになります。",
  },
  offer: {
    title: "自分だけのものに",
    description: "パスコードを設定すると、Linenを開けるのはあなただけになります。",
    action: "パスコードを設定",
  },
  settings: {
    title: "プライバシー",
    appLock: "アプリのロック",
    lockAfter: "ロックまでの時間",
    changePasscode: "パスコードを変更",
    passcodeChanged: "パスコードを変更しました。",
    delay: { "0s": "すぐに", "30s": "30秒", "60s": "1分", "300s": "5分" },
  },
};
