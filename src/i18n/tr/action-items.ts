import type { actionItems as english } from "../en/action-items";

export const actionItems: typeof english = {
  title: "Eylem maddeleri",
  assignedToYou: "Size atananlar",
  new: "Yeni eylem maddesi",
  edit: "Eylem maddesini düzenle",
  text: "Yapılacak iş",
  assignee: "Sorumlu",
  dueDate: "Son tarih (isteğe bağlı)",
  dueOn: "son tarih {{day}}",
  doneOn: "tamamlandı: {{day}}",
  overdue: "Gecikti",
  visibility:
    "Rehberlik servisi görür. Atanan öğretmen yalnızca bu maddeyi ve öğrencinin adını görür, vakanın geri kalanını görmez.",
  ownVisibility: "Siz ve rehberlik servisi görür. Tamamlananlar bir hafta burada kalır.",
  saved: "Eylem maddesi kaydedildi.",
  markedDone: "Tamamlandı olarak işaretlendi.",
  markedNotDone: "Tamamlanmadı olarak işaretlendi.",
  delete: "Eylem maddesini sil",
  deleteTitle: "Bu eylem maddesi silinsin mi?",
  deleteText: "Vakadan ve sorumlunun listesinden kaldırılır. Bu işlem geri alınamaz.",
  deleted: "Eylem maddesi silindi.",
  emptyTitle: "Eylem maddesi yok.",
  emptyText: "Rehberlik servisinin size atadığı işler burada görünür.",
};
