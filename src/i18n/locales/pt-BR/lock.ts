import type { Messages } from "../../messages";

export const lock: Messages["lock"] = {
  // The messages from `keypad` to `deletion` show while locked, so none names the diary's subject.
  keypad: {
    deleteDigit: "Apagar o último dígito",
    progress: "Dígitos inseridos: %{entered} de %{total}",
  },
  entry: {
    title: "Digite o código",
    verificationTitle: "Confirme que é você",
    verificationHint: "Digite seu código para continuar.",
    wrong: "Código incorreto. Tente de novo.",
    cooldown: "Muitas tentativas. Tente de novo em %{time}",
    cooldownAnnouncement: {
      one: "Muitas tentativas. Tente de novo em %{count} segundo.",
      other: "Muitas tentativas. Tente de novo em %{count} segundos.",
    },
    delayed:
      "O celular pode estar sem espaço. Mantenha o Linen aberto: a verificação leva 30 segundos.",
    failed: "Não foi possível verificar o código. Tente de novo.",
    unreadableTitle: "Não é possível verificar o código",
    unreadableMessage:
      "O armazenamento seguro deste celular não respondeu. Nada foi excluído. Tente de novo ou reinicie o celular.",
    missingTitle: "Não é possível desbloquear o Linen",
    missingMessage:
      "O código não está mais no armazenamento seguro deste celular. Se reiniciar o celular não resolver, o único jeito de voltar a entrar é excluir todos os dados. Depois, você pode restaurar um backup.",
  },
  biometrics: {
    face: {
      name: "Reconhecimento facial",
      use: "Usar reconhecimento facial",
      offerTitle: "Desbloquear com um olhar?",
    },
    fingerprint: {
      name: "Impressão digital",
      use: "Usar impressão digital",
      offerTitle: "Desbloquear com um toque?",
    },
    unlockPrompt: "Desbloquear o Linen",
    usePasscode: "Usar código",
    changed: "As digitais ou os rostos deste celular mudaram, então o Linen deixou de usá-los.",
    notRecognized:
      "Não foi possível reconhecer você, então a opção continua desativada. Você pode tentar de novo.",
  },
  forgot: {
    title: "Esqueceu o código?",
    message:
      "O código não pode ser recuperado nem redefinido. O único jeito de voltar a entrar é excluir todos os dados e recomeçar. Se você tiver um backup, poderá restaurá-lo depois.",
    biometricsHint:
      "Você ainda pode desbloquear sem o código. Faça isso primeiro e crie um backup em Ajustes.",
    ownerPrompt: "Confirme que este celular é seu",
    ownerFailed:
      "Para excluir todos os dados, confirme primeiro que este celular é seu. Nada foi excluído.",
  },
  deletion: {
    action: "Excluir todos os dados",
    firstTitle: "Excluir todos os dados?",
    firstMessage:
      "Todos os registros, listas e ajustes do Linen serão apagados deste celular, junto com o código. Os backups salvos em outro lugar são mantidos, e o plano não é cancelado.",
    finalTitle: "Isso não pode ser desfeito",
    finalMessage:
      "O Linen não guarda nenhuma outra cópia. Sem um backup, nada pode ser recuperado.",
    acknowledgement: "Entendo que é definitivo",
    confirm: "Excluir tudo",
  },
  setup: {
    skip: "Pular",
    notNow: "Agora não",
    chooseTitle: "Escolha um código",
    changeTitle: "Novo código",
    chooseHint:
      "Ele não pode ser recuperado. Se você esquecer, só poderá voltar a entrar excluindo todos os dados.",
    confirmTitle: "Digite de novo",
    confirmHint: "Digite o mesmo código mais uma vez, para conferir se está certo.",
    startOver: "Recomeçar",
    mismatch: "Os códigos não coincidem. Escolha um e digite-o duas vezes.",
    lengthLabel: "Tamanho do código",
    length: { one: "%{count} dígito", other: "%{count} dígitos" },
    biometricsMessage:
      "Seu código está definido e sempre funciona. Qualquer pessoa com a digital ou o rosto salvo neste celular também poderia desbloquear o Linen.",
  },
  offer: {
    title: "Guarde só para você",
    description: "Com um código, só você abre o Linen.",
    action: "Criar código",
  },
  settings: {
    title: "Privacidade",
    appLock: "Bloqueio do app",
    lockAfter: "Bloquear",
    changePasscode: "Alterar código",
    passcodeChanged: "Seu código foi alterado.",
    delay: {
      "0s": "Imediatamente",
      "30s": "Após 30 segundos",
      "60s": "Após 1 minuto",
      "300s": "Após 5 minutos",
    },
  },
};
