import type { plans as english } from "../en/plans";

export const plans: typeof english = {
  plan: "Destek planı",
  sectionTitle: "Destek planları",
  newPlan: "Yeni plan",
  search: "Planlarda ara",
  show: "Göster",
  filters: { mine: "Planlarım", active: "Sürenler", ended: "Bitenler" },
  emptyTitles: {
    mine: "Süren planınız yok.",
    active: "Süren plan yok.",
    ended: "Biten plan yok.",
  },
  emptyText:
    "Destek planı, bir öğrenci için hedefi, neler deneyeceğinizi ve ne zaman değerlendireceğinizi belirler.",
  noStudentPlans: "Henüz destek planı yok.",
  pills: { due: "Zamanı geldi: {{day}}", upcoming: "Sonraki: {{day}}", ended: "Bitti: {{day}}" },
  byYou: "Sizin planınız",
  byAuthor: "Hazırlayan: {{name}}",
  startedOn: "Başlangıç: {{date}}",
  visibility:
    "Bunu öğrencinin öğretmenleri ve rehber öğretmenler okuyabilir. Öğrenci ve velileri okuyamaz.",
  hasPlan: "Planı olanlar",
  reviewOn: "Plan değerlendirmesi: {{date}}",
  noClassPlansTitle: "Bu sınıfta planı olan yok.",
  noClassPlansText: "Öğrenci profilindeki Destek sekmesinden bir plan başlatabilirsiniz.",

  goals: "Hedefler",
  goalsPlaceholder: "Ne değişmeli ve ne zamana kadar?",
  interventions: "Destek adımları",
  noInterventions: "Henüz destek adımı yok.",
  reviewDate: "Değerlendirme tarihi",
  sources: {
    manual: { author: "Siz eklediniz", colleague: "Planı hazırlayan ekledi" },
    editedAi: {
      author: "Yapay zekâ önerisi, siz düzenlediniz",
      colleague: "Yapay zekâ önerisi, planı hazırlayan düzenledi",
    },
  },
  savePlan: "Planı kaydet",
  saved: "Plan kaydedildi.",
  delete: "Planı sil",
  deleteTitle: "Bu plan silinsin mi?",
  deleteText: "Hedefleri, destek adımları ve değerlendirmeleri herkes için silinir.",
  deleted: "Plan silindi.",

  intervention: {
    addOwn: "Kendim yazayım",
    editLabel: "Düzenle: {{text}}",
    text: "Ne yapılacak?",
    done: "Tamam",
    remove: "Kaldır",
    limitReached:
      "Bir planda en fazla {{limit}} destek adımı olabilir. Yenisini eklemek için birini kaldırın.",
  },

  suggestions: {
    ask: "Yapay zekâya sor",
    accept: "Kabul et",
    dismiss: "Reddet",
    text: "Kendi ifadeniz",
    received: "Yapay zekânın önerileri hazır.",
    nothingNew: "Yapay zekânın yeni bir önerisi yok.",
    unacceptedTitle: "Düzenlediğiniz öneri olmadan kaydedilsin mi?",
    unacceptedText: "Yalnızca kabul ettiğiniz öneriler kaydedilir.",
    failureText: "Yazdıklarınız duruyor. Kendi adımlarınızı ekleyin ya da kitaplığı kullanın.",
  },

  progress: {
    title: "Plan başladığından beri",
    index: "Risk endeksi",
    up: "Arttı, önce {{value}}",
    down: "Düştü, önce {{value}}",
    unchanged: "Değişmedi",
    compared:
      "{{latestDate}} verileri, {{baselineDate}} verileriyle karşılaştırıldı. Endeksin düşük olması iyidir.",
    baselineOnly: "{{baselineDate}} tarihli başlangıç verileri. Okul henüz yeni veri göndermedi.",
    noFigures: "Okul bu öğrencinin devam ve not bilgilerini henüz göndermedi.",
  },

  review: {
    title: "Plan değerlendirmesi",
    history: "Değerlendirmeler",
    start: "Değerlendir",
    restart: "Değerlendir ve yeniden başlat",
    outcome: "Sonuç",
    outcomes: {
      met: "Hedeflere ulaşıldı",
      improving: "İyileşiyor",
      unchanged: "Değişim yok",
      worse: "Kötüleşti",
    },
    note: "Not (isteğe bağlı)",
    nextStep: "Bundan sonra ne olacak?",
    continuePlan: "Devam et",
    endPlan: "Planı bitir",
    nextDate: "Sonraki değerlendirme tarihi",
    nextOn: "Sonraki değerlendirme: {{date}}",
    planEnded: "Plan bitirildi",
    save: "Kaydet",
    saved: "Değerlendirme kaydedildi.",
  },
};
