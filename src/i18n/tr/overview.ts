import type { overview as english } from "../en/overview";

export const overview: typeof english = {
  title: "Okula genel bakış",
  byGrade: "Sınıf düzeyine göre",
  byClass: "Şubeye göre",
  noGrade: "Düzeyi kayıtlı değil",
  noClass: "Şubesi yok",
  students: "Öğrenci",
  openCases: "Açık vaka",
  surveys: "Anket",
  surveysAnswered: "{{answeredCount}}/{{totalCount}} yanıtlandı",
  noSurveys: "Açılmadı",
  withoutIndex: "Endeksi olmayan: {{studentCount}}",
  bandHistory: "Zaman içinde risk düzeyleri",
  bandCounts: {
    low: "{{studentCount}} düşük",
    medium: "{{studentCount}} orta",
    high: "{{studentCount}} yüksek",
  },
  noBands: "Risk düzeyleri, okul devam, not ve SDÖ bilgilerini gönderdiğinde görünür.",
  selAverages: "SDÖ ortalamaları",
  noSel: "Burada henüz SDÖ sonucu olan öğrenci yok.",
  openCaseCount_one: "1 açık vaka",
  openCaseCount_other: "{{count}} açık vaka",
  seeStudents: "Öncelikli öğrenciler",
  explanation:
    "Her ay, öğrencilerin o ayın sonundaki en güncel endeksini gösterir. Son {{days}} günde açık olan anketler sayılır. Bunu yalnızca rehberlik servisi görür.",
};
