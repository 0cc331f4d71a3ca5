import type { results as english } from "../en/results";

export const results: typeof english = {
  title: "Sonuçlar",
  personality: {
    title: "Kişilik",
    ownTitle: "Kişiliğim",
    note: "Hiçbir puan iyi ya da kötü değildir. Bir özelliğe dokununca öğrenme için ne anlama geldiği görünür.",
  },
  sel: {
    title: "Sosyal-duygusal beceriler",
    ownTitle: "Sosyal-duygusal becerilerim",
    note: "Bu beceriler alıştırmayla gelişir. Birine dokununca anlamı görünür.",
  },
  interests: {
    title: "İlgi alanları",
    ownTitle: "İlgi alanlarım",
    note: "İlgi alanları yeteneği değil, nelerden keyif alındığını gösterir.",
  },
  inBetween: "Arada",
  up: "{{points}} arttı",
  down: "{{points}} azaldı",
  noChange: "Değişmedi",
  changeSince: "Değişimler {{date}} tarihli teste göredir.",
  whatHelps: "Ne işe yarar?",
  strongest: "En güçlü: {{name}}",
  toPractise: "Geliştirilecek: {{name}}",
  unknownTrait:
    "0 ile 100 arasındaki bu puan okulun kendi testlerinden gelir. Rehberlik servisi açıklayabilir.",
  emptyTitle: "Henüz sonuç yok — testler okulun web platformunda yapılır.",
  emptyText: "Okul gönderdiğinde sonuçlar burada görünür.",
  visibility: {
    student: "Bunu sen, velilerin, öğretmenlerin ve rehberlik servisi görür.",
    parent: "Bunu çocuğunuz, velileri, öğretmenleri ve rehberlik servisi görür.",
    staff: "Bunu öğrenci, velileri, öğretmenleri ve rehberlik servisi görür.",
  },
  reportsVisibility: "Kimlerin okuyabildiği her raporun sonunda yazar.",
};
