import type { Messages } from "../../messages";

export const lock: Messages["lock"] = {
  // The messages from `keypad` to `deletion` show while locked, so none names the diary's subject.
  keypad: {
    deleteDigit: "删除最后一位",
    progress: "已输入 %{entered} 位，共 %{total} 位",
  },
  entry: {
    title: "输入解锁码",
    verificationTitle: "确认是你本人",
    verificationHint: "输入解锁码以继续。",
    wrong: "解锁码错误，请重试。",
    cooldown: "尝试次数过多，请在 %{time} 后重试",
    cooldownAnnouncement: { other: "尝试次数过多，请在 %{count} 秒后重试。" },
    delayed: "本机存储空间可能已满。验证需要 30 秒，请不要关闭 Linen。",
    failed: "未能验证解锁码，请重试。",
    unreadableTitle: "无法验证解锁码",
    unreadableMessage: "本机的安全存储没有响应。未删除任何内容。请重试或重启手机。",
    missingTitle: "无法解锁 Linen",
    missingMessage:
      "本机的安全存储中已没有解锁码。如果重启手机仍无法解决，只能删除所有数据才能重新进入。之后你可以恢复备份。",
  },
  biometrics: {
    face: {
      name: "人脸识别",
      use: "使用人脸识别",
      offerTitle: "看一眼就解锁？",
    },
    fingerprint: {
      name: "指纹",
      use: "使用指纹",
      offerTitle: "轻触一下就解锁？",
    },
    unlockPrompt: "解锁 Linen",
    usePasscode: "使用解锁码",
    changed: "本机的指纹或人脸信息有变动，Linen 已停止使用它们。",
    notRecognized: "未能识别，此功能仍为关闭状态。你可以重试。",
  },
  forgot: {
    title: "忘记解锁码？",
    message: "解锁码无法找回或重置。只能删除所有数据并重新开始。如果你有备份，之后可以恢复。",
    biometricsHint: "你目前仍可不用解锁码解锁。请先解锁，并在“设置”中创建备份。",
    ownerPrompt: "确认这是你的手机",
    ownerFailed: "如需删除所有数据，请先确认这是你的手机。未删除任何内容。",
  },
  deletion: {
    action: "删除所有数据",
    firstTitle: "要删除所有数据吗？",
    firstMessage:
      "Linen 中的所有记录、列表和设置将连同解锁码一起从本机删除。保存在别处的备份会保留，会员也不会因此取消。",
    finalTitle: "此操作无法撤销",
    finalMessage: "Linen 没有保留其他副本。没有备份，任何内容都无法找回。",
    acknowledgement: "我了解删除后无法恢复",
    confirm: "全部删除",
  },
  setup: {
    skip: "跳过",
    notNow: "暂不",
    chooseTitle: "设置解锁码",
    changeTitle: "新解锁码",
    chooseHint: "解锁码无法找回。如果忘记，只能删除所有数据才能重新进入。",
    confirmTitle: "再输入一次",
    confirmHint: "请再次输入相同的解锁码，确保没有输错。",
    startOver: "重新开始",
    mismatch: "两次输入的解锁码不一致。请选定一个并输入两次。",
    lengthLabel: "解锁码位数",
    length: { other: "%{count} 位" },
    biometricsMessage: "解锁码已设置，随时都能使用。在本机录入过指纹或人脸的人也将能解锁 Linen。",
  },
  offer: {
    title: "只留给自己看",
    description: "设置解锁码后，只有你能打开 Linen。",
    action: "设置解锁码",
  },
  settings: {
    title: "隐私",
    appLock: "应用锁",
    lockAfter: "自动锁定",
    changePasscode: "更改解锁码",
    passcodeChanged: "解锁码已更改。",
    delay: { "0s": "立即", "30s": "30 秒", "60s": "1 分钟", "300s": "5 分钟" },
  },
};
