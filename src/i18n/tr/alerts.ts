import type { alerts as english } from "../en/alerts";

export const alerts: typeof english = {
  title: "Bildirimler",
  kinds: { recommendation: "Öneri", warning: "Uyarı" },
  new: "Yeni",
  notAcknowledged: "Onaylanmadı",
  unread: "Okunmadı",
  acknowledged: "Onaylandı",
  toAcknowledge: "Onay bekliyor",
  acknowledge: "Okuduğumu onayla",
  acknowledgeHint: "Onayınız, bu bildirimi dikkate aldığınızı rehberlik servisine iletir.",
  acknowledgedToast: "Onaylandı. Teşekkür ederiz.",
  youAcknowledged: "Bu bildirimi onayladınız",
  readAt: "Okundu: {{time}}",
  acknowledgedAt: "Onaylandı: {{time}}",
  acknowledgedCount_one: "{{acknowledgedCount}}/{{count}} veli onayladı",
  acknowledgedCount_other: "{{acknowledgedCount}}/{{count}} veli onayladı",
  emptyTitle: "Bildirim yok.",
  emptyText: "Rehberlik servisinin önerileri ve uyarıları burada görünür.",
  parentVisibility:
    "Gönderildiği veliler ve rehberlik servisi görür. Ne zaman okuduğunuzu yalnızca rehberlik servisi görür.",
  staffVisibility: "Alıcılar ve rehberlik servisi görür. Öğrenci görmez.",
  fields: {
    recipients: "Alıcılar",
    kind: "Tür",
    title: "Konu (isteğe bağlı)",
    text: "Mesaj",
  },
  kindHints: {
    recommendation: "Veliler uygulamayı bir sonraki açışlarında görür.",
    warning: "Velilere ayrıca, yalnızca bir mesajın beklediğini söyleyen e-posta ya da SMS gider.",
  },
  editHint: "Değiştirilen bildirim okunmamış sayılır ve alıcılar onu yeniden onaylar.",
  noParentsTitle: "Bağlı bir veli yok.",
  noParentsText: "Bu öğrenciye bir veli bağlanması için okul idaresine başvurun.",
};
