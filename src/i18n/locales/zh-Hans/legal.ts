import type { Messages } from "../../messages";

export const legal: Messages["legal"] = {
  // The disclaimer and the privacy policy show while locked, so neither names the diary's subject.
  disclaimer: {
    title: "免责声明",
    adultsTitle: "年龄要求",
    adultsText: "你必须年满 18 周岁才能使用 Linen。",
    personalTitle: "用于个人记录",
    personalText: "Linen 保存的是你自己写下的内容，其中的数字仅反映你输入的信息。",
    medicalTitle: "不提供医疗建议",
    medicalText:
      "Linen 中的任何内容都不构成建议、诊断或预防手段。如有健康问题，请咨询具备资质的专业人士。",
    careTitle: "用心使用",
    careText: "请把健康、安全和彼此同意放在首位，并尊重你所写到的每个人的隐私。",
  },
  privacy: {
    title: "隐私",
    localTitle: "一切都留在本机",
    localText:
      "Linen 没有账户、服务器、广告或使用情况分析。你输入的内容会在本机加密，且不会进入云备份。我们绝不会收到这些内容。",
    healthTitle: "健康数据",
    healthText:
      "经你允许后，Linen 仅在你发起操作时读取所选时间段的心率和活动能量，并将汇总数值随记录保存。Linen 从不写入你的健康数据，也不会分享读取的内容。",
    purchasesTitle: "购买",
    purchasesText: "付款由 Apple 或 Google 处理。Linen 只保存你的会员类型和上次验证的时间。",
    sharingTitle: "你主动发送的内容",
    sharingText: "导出文件和备份会发送到你指定的位置。反馈邮件包含你写的内容，以及应用和系统版本。",
    deletionTitle: "删除",
    deletionText:
      "“删除所有数据”会移除 Linen 在本机保存的全部内容及其密钥。此前导出的文件不受影响。",
  },
  terms: {
    title: "条款",
    useTitle: "使用 Linen",
    useText: "Linen 仅授权成年人个人使用，并按现状提供。你依据消费者保护法律享有的权利不受影响。",
    dataTitle: "你的记录属于你",
    dataText: "记录只存在于本机。我们无法找回丢失的手机、解锁码或备份密码，因此请保留备份。",
    renewalTitle: "续订",
    renewalText:
      "月度和年度会员的费用将从你的商店账户扣除，并按所示价格续订，除非你在当前周期结束前至少 24 小时取消。一次性购买不会续订。",
    cancellationTitle: "取消与退款",
    cancellationText:
      "你可以随时在商店账户中取消。退款由 Apple 或 Google 处理。会员到期后，所有记录都会保留，你仍可添加、编辑和导出。",
  },
};
