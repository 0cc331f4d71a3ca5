import type { requests as english } from "../en/requests";

const DEFAULT_URGENT_HELP =
  "Biri tehlikedeyse hemen acil yardım numarasını arayın ya da okula haber verin.";

export const requests: typeof english = {
  askToMeet: "Rehber öğretmenden görüşme iste",
  askToMeetHint: "Yalnızca rehberlik servisi görür",
  statusOfRequests: "Gönderilen taleplerin durumu",
  refer: "Yönlendir",
  notForEmergencies: "Bu uygulama acil durumlar için değildir",
  forms: {
    student: {
      title: "Görüşme iste",
      reason: "Ne hakkında konuşmak istersin?",
      reasonHint: "Birkaç kelime yeterli.",
      alreadyTried: "Şimdiye kadar neler denedin? (isteğe bağlı)",
      defaultUrgentHelp:
        "Sen ya da bir başkası tehlikedeyse hemen acil yardım numarasını ara ya da güvendiğin bir yetişkine git.",
    },
    parent: {
      title: "Görüşme iste",
      reason: "Ne hakkında konuşmak istersiniz?",
      reasonHint: "Size uygun saatleri de yazabilirsiniz.",
      alreadyTried: "Şimdiye kadar neler denediniz? (isteğe bağlı)",
      defaultUrgentHelp: DEFAULT_URGENT_HELP,
    },
    teacher: {
      title: "Öğrenci yönlendir",
      reason: "Bu öğrenciyi neden yönlendiriyorsunuz?",
      reasonHint: "Neyi, ne zamandır gözlemlediğinizi yazın.",
      alreadyTried: "Şimdiye kadar neler denendi? (isteğe bağlı)",
      defaultUrgentHelp: DEFAULT_URGENT_HELP,
    },
  },
  visibility: {
    student: "Yalnızca sen ve rehberlik servisi görür. Velilerin ve öğretmenlerin göremez.",
    parent: "Yalnızca siz ve rehberlik servisi görür.",
    teacher: "Yalnızca siz ve rehberlik servisi görür. Öğrenci ve ailesi göremez.",
    counsellor:
      "Yalnızca gönderen ve rehberlik servisi görür. Gönderen durumu görür; görüşmeyi ya da vakayı göremez.",
  },
  send: "Gönder",
  sent: "Rehberlik servisine gönderildi.",
  listTitles: {
    student: "Taleplerin",
    parent: "Talepleriniz",
    teacher: "Yönlendirmeleriniz",
    counsellor: "Talepler",
  },
  views: {
    waiting: "Bekleyenler",
    answered: "Yanıtlananlar",
  },
  emptyTitles: {
    all: "Henüz bir şey gönderilmedi.",
    waiting: "Bekleyen kimse yok.",
    answered: "Henüz yanıtlanan talep yok.",
  },
  emptyTexts: {
    student: "Küçük büyük her konuda rehber öğretmenden görüşme isteyebilirsin.",
    parent: "Çocuğunuzla ilgili dilediğiniz zaman rehber öğretmenden görüşme isteyebilirsiniz.",
    teacher: "Bir öğrenci için endişeleniyorsanız onu rehberlik servisine yönlendirin.",
    counsellor: "Öğrenci ve veli talepleri ile öğretmen yönlendirmeleri burada görünür.",
  },
  statuses: {
    waiting: "Bekliyor",
    planned: "Planlandı",
    done: "Tamamlandı",
  },
  statusTexts: {
    waiting: "Rehberlik servisine haber verildi.",
    planned: "Bir rehber öğretmen ilgileniyor ve haber verecek.",
    done: "Rehberlik servisi bu konuyla ilgilendi.",
  },
  fromStudent: "Öğrencinin talebi",
  fromParent: "Veli: {{name}}",
  fromTeacher: "Yönlendiren: {{name}}",
  sentAt: "Gönderim: {{time}}",
  reason: "Neden",
  alreadyTried: "Denenenler",
  planMeeting: "Görüşme planla ya da kaydet",
  seeMeeting: "Görüşmeyi gör",
  markDone: "Tamamlandı olarak işaretle",
  markDoneTitle: "Talep tamamlandı olarak işaretlensin mi?",
  markDoneText: "Gönderen, talebi tamamlanmış olarak görecek. Bu işlem geri alınamaz.",
  markedDone: "Tamamlandı olarak işaretlendi.",
};
