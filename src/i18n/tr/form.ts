import type { form as english } from "../en/form";

export const form: typeof english = {
  discardTitle: "Değişiklikler silinsin mi?",
  discardText: "Burada yaptığınız değişiklikler kaydedilmedi.",
  discard: "Sil",
  keepEditing: "Düzenlemeye dön",
  draftRestored: "Kaydedilmemiş taslağınız geri yüklendi.",
  outdatedDraftTitle: "Bu kayıt taslaktan sonra değişti",
  outdatedDraftText:
    "Taslak kaydedilirse yeni sürümün yerine geçer. Çıkarken taslak silinirse yeni sürüm görünür.",
  replace: "Üzerine yaz",
  staleEditAdvice: "Yazdıklarınız duruyor. Diğer sürümün yerine geçmesi için yeniden kaydedin.",
  chooseDate: "Tarih seçin",
  clearDate: "Tarihi temizle",
  previousMonth: "Önceki ay",
  nextMonth: "Sonraki ay",
};
