import type { Messages } from "../../messages";

export const onboarding: Messages["onboarding"] = {
  title: "你的时刻，只属于你。",
  introduction: "Linen 是一本记录亲密生活的日记，仅供成年人使用，不提供医疗建议。",
  localTitle: "只留在本机",
  localDescription: "无需账户，不上云端。换手机前请先备份。",
  careTitle: "关爱为先",
  careDescription: "健康、安全和彼此同意",
  ageConfirmation: "我已年满 18 周岁",
  readDisclaimer: "阅读免责声明",
};
