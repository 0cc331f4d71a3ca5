import type { strategies as english } from "../en/strategies";

export const strategies: typeof english = {
  title: "Strateji kitaplığı",
  intro: "Denemek istediklerinizi işaretleyin. Planda yeniden yazabilirsiniz.",
  rankedIntro:
    "Öğrencinin en zayıf olduğu alanlar en üstte. Denemek istediklerinizi işaretleyin. Planda yeniden yazabilirsiniz.",
  texts: {
    weeklyNote: "Her cuma aileye kaçırılan dersleri ve eksik ödevleri bildirin.",
    dailyCheckIn: "Her gün aynı saatte kısaca görüşün ve o gün için bir hedef belirleyin.",
    namedMentor:
      "Öğrenciyle her hafta görüşecek ve her devamsızlığında onu soracak bir yetişkin belirleyin.",
    removeBarrier:
      "Öğrenciye ve ailesine okula gelmeyi neyin zorlaştırdığını sorun ve bunlardan birini çözün.",
    smallGroup: "En zayıf ders için iki ila dört kişilik bir grupla haftada üç kez etüt yapın.",
    spacedReview: "Her yeni konuyu bir gün, bir hafta ve bir ay sonra tekrar edin.",
    workedExamples:
      "Tek başına çözeceği sorulardan önce tam çözülmüş, ardından yarı çözülmüş bir örnek verin.",
    lowStakesQuiz:
      "Derse önceki konulardan notsuz üç soruyla başlayın ve yanıtları birlikte inceleyin.",
    catchUpList:
      "Eksik ödevleri birlikte listeleyin, önemli olanları seçin ve her birine bir tarih verin.",
    predictAndCompare:
      "Öğrenciden her sınav sonucunu tahmin etmesini isteyin, sonra aradaki farkı konuşun.",
    strengthsLog:
      "Öğrenciden her hafta iyi giden bir şeyi ve bunu nasıl başardığını yazmasını isteyin.",
    nameFeeling:
      "Zor bir andan sonra baş başa konuşun; duygusunu ve nedenini adlandırmasına yardım edin.",
    ifThenPlan:
      "Birlikte bir “eğer-o zaman” planı yazın: “Eğer takılırsam soruyu işaretler, devam ederim.”",
    plannerRoutine:
      "Günü beş dakikalık planlamayla bitirin: hangi işler var ve her birinin ilk adımı ne?",
    resetSignal:
      "Kısa bir mola için sessiz bir işaret ve derse nasıl dönüleceğini birlikte belirleyin.",
    otherViewpoint:
      "Haftada bir, bir öyküyü ya da anlaşmazlığı başkasının gözünden anlatmasını isteyin.",
    restateFirst: "Tartışmalarda yanıt vermeden önce son konuşanı özetlemesini isteyin.",
    helpingRole: "Yeni bir arkadaşına okulu tanıtmak gibi düzenli bir yardım rolü önerin.",
    cooperativeLearning:
      "Ortak bir hedefi olan, herkesin bir rol ve kendine ait bir bölüm aldığı grup çalışmaları verin.",
    rehearseAsking:
      "Yardım istemeyi, gruba katılmayı ya da itiraz etmeyi prova edin; o hafta bir kez denesin.",
    repairConversation:
      "Bir çatışmadan sonra ne olduğunu, kimin etkilendiğini ve nasıl onarılacağını konuşun.",
    weighOptions:
      "Gerçek bir karardan önce üç seçeneği ve her birinin olası sonucunu birlikte yazın.",
    guidedChoice: "Bir ödev için iki yol sunun ve öğrenciden seçimini açıklamasını isteyin.",
    reviewDecision:
      "Her hafta bir kararı birlikte gözden geçirin: sonucu ne oldu, bir dahaki sefere ne yapılmalı?",
  },
};
