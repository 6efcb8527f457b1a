import type { Messages } from "../../messages";

export const startup: Messages["startup"] = {
  failedTitle: "Não foi possível abrir o Linen",
  failedMessage: "Nada foi excluído. Confira se o celular está desbloqueado e tente de novo.",
  diskFullMessage:
    "Este celular está sem espaço. Nada foi excluído. Libere espaço e tente de novo.",
  newerMessage:
    "Seus dados foram salvos por uma versão mais recente do Linen. Atualize o app para abri-los.",
  unreadableTitle: "Não é possível ler seus dados",
  unreadableMessage:
    "O arquivo está danificado, ou a chave de criptografia não está mais neste celular. Reinicie o celular e tente de novo. Se não resolver, você pode recomeçar e restaurar um backup.",
  erase: "Apagar e recomeçar",
  eraseTitle: "Apagar tudo?",
  eraseMessage:
    "Todos os dados do Linen neste celular serão excluídos. Isso não pode ser desfeito.",
  eraseConfirm: "Apagar tudo",
  crashTitle: "Algo deu errado",
  crashMessage: "Tudo o que você salvou continua aqui.",
};
