import { defineError } from "../../http/errors";

export const NO_LINKED_PARENT = defineError(422, "no_linked_parent", {
  en: "No parent is linked, so nobody would get this alert.",
  tr: "Bağlı bir veli olmadığı için bu bildirim kimseye ulaşmaz.",
});

export const RECIPIENT_NOT_LINKED = defineError(422, "recipient_not_linked", {
  en: "Choose recipients among the student's linked parents.",
  tr: "Alıcıları öğrencinin bağlı velileri arasından seçin.",
});

export const ALERT_ALREADY_SENT = defineError(409, "alert_already_sent", {
  en: "This alert was sent before your last changes. Go back and open it to edit or delete it.",
  tr: "Bu bildirim son değişikliklerinizden önce gönderildi. Düzenlemek ya da silmek için geri dönüp bildirimi açın.",
});

export const ALERT_CHANGED = defineError(409, "alert_changed", {
  en: "This alert has just been changed. Read it again, then acknowledge it.",
  tr: "Bu bildirim az önce değiştirildi. Yeniden okuyup onaylayın.",
});
