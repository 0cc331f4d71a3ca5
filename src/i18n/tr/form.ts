import type { form as english } from "../en/form";

export const form: typeof english = {
  discardTitle: "Değişiklikler silinsin mi?",
  discardText: "Buradaki değişiklikler kaydedilmedi.",
  discard: "Sil",
  keepEditing: "Düzenlemeye dön",
  draftRestored: "Kaydedilmemiş taslak geri yüklendi.",
  outdatedDraftTitle: "Bu kayıt taslaktan sonra değişti",
  outdatedDraftText:
    "Taslak kaydedilirse yeni sürümün yerine geçer. Çıkarken taslak silinirse yeni sürüm görünür.",
  replace: "Üzerine yaz",
  staleEditAdvice: "Yazılanlar duruyor. Yeniden kaydedilirse diğer sürümün yerine geçer.",
  chooseDate: "Tarih seçin",
  clearDate: "Tarihi temizle",
  previousMonth: "Önceki ay",
  nextMonth: "Sonraki ay",
};
