import type { traits as english } from "../en/traits";

export const traits: typeof english = {
  personality: {
    openness: {
      name: "Deneyime açıklık",
      highWord: "Meraklı",
      lowWord: "Pratik",
      meaning:
        "Tanıdık ve somut olana kıyasla yeni fikir ve deneyimlere ne kadar ilgi duyulduğunu gösterir.",
      highTip:
        "Açık uçlu sorular ve projeler ilgiyi canlı tutar. Bir kontrol listesi, yenisine geçmeden eldeki işi bitirmeyi kolaylaştırır.",
      middleTip: "Önce net bir örnek, ardından farklı bir yol denemek için alan.",
      lowTip:
        "Çözümlü örnekler ve gerçek hayattaki kullanımlar yeni konuları kolaylaştırır. Her konuyu bilinen bir şeye bağlamak işe yarar.",
    },
    conscientiousness: {
      name: "Sorumluluk",
      highWord: "Düzenli",
      lowWord: "Esnek",
      meaning:
        "Anlık karar vermeye kıyasla plan yapmanın ve düzenin ne kadar sevildiğini gösterir.",
      highTip:
        "Plan yapmak kolay gelir; molaları da planlamak gerekir. Yeterince iyi olan çoğu zaman yeterlidir.",
      middleTip: "Kısa bir haftalık plan yoğun haftaları kontrol altında tutar.",
      lowTip: "Sabit saatte kısa çalışma aralıkları ve tüm teslim tarihleri için tek bir yer.",
    },
    extraversion: {
      name: "Dışa dönüklük",
      highWord: "Girişken",
      lowWord: "Sakin",
      meaning:
        "Enerjinin daha çok insanlarla birlikteyken mi, sakin zamanlarda mı toplandığını gösterir.",
      highTip:
        "Konuyu sesli anlatmak ya da birlikte çalışmak iyi gelir. Alıştırma için sessiz bir zaman da ayırmak gerekir.",
      middleTip:
        "İkisi birlikte iyi gider: önce yalnız öğrenmek, sonra bir arkadaşla kontrol etmek.",
      lowTip:
        "Yanıttan önce düşünme süresi işe yarar; ikili çalışma kalabalık gruplardan daha kolaydır.",
    },
    agreeableness: {
      name: "Uyumluluk",
      highWord: "Sıcak",
      lowWord: "Açık sözlü",
      meaning: "Düşündüğünü söylemeye kıyasla iyi geçinmeye ne kadar öncelik verildiğini gösterir.",
      highTip:
        "Ekip çalışması doğal gelir. Hayır demek ve işin adil paylaşılmasını istemek de olur.",
      middleTip: "İki tarafı da görebilmek, grup karar verirken işe yarar.",
      lowTip:
        "Münazara ve net görevler bu tarza uyar. Önce bir fikrin iyi yanını söylemek, başkalarının dinlemesini kolaylaştırır.",
    },
    emotional_stability: {
      name: "Duygusal denge",
      highWord: "Soğukkanlı",
      lowWord: "Duyarlı",
      meaning:
        "Baskı ve aksiliklerin ne kadar yoğun hissedildiğini ve bu duyguların ne kadar çabuk geçtiğini gösterir.",
      highTip:
        "Sakin kalmak sınavlarda işe yarar. Erken bir kişisel teslim tarihi, harekete geçmeyi kolaylaştırır.",
      middleTip: "Stresli haftalarda en çok uyku ve düzenli bir rutin önem taşır.",
      lowTip:
        "Deneme sınavları ve yavaş nefes almak gerginliği azaltır. Güvenilen bir yetişkinle konuşmak da öyle.",
    },
  },
  sel: {
    self_awareness: {
      name: "Öz farkındalık",
      meaning: "Kendi duygularını, güçlü yanlarını ve sınırlarını fark etmek.",
      tip: "Günde bir kez bir duyguyu ve nedenini adlandırmak.",
    },
    self_management: {
      name: "Öz yönetim",
      meaning: "Stresi ve dürtüleri yönetmek, bir hedefe bağlı kalmak.",
      tip: "Hafta için küçük bir hedef seçip ne zaman ve nerede çalışılacağına karar vermek.",
    },
    social_awareness: {
      name: "Sosyal farkındalık",
      meaning: "Başkalarının nasıl gördüğünü ve hissettiğini anlamak.",
      tip: "Bir anlaşmazlıkta, yanıt vermeden önce karşıdakinin görüşünü özetlemek.",
    },
    relationship_skills: {
      name: "İlişki becerileri",
      meaning: "Dinlemek, birlikte çalışmak, anlaşmazlıkları çözmek ve yardım istemek.",
      tip: "Her gün bir sohbette karşıdakine ek bir soru sormak.",
    },
    responsible_decision_making: {
      name: "Sorumlu karar verme",
      meaning: "Bir seçimin kendisi ve başkaları için sonuçlarını tartmak.",
      tip: "Zor bir seçimden önce iki seçeneği ve olası sonuçlarını yazmak.",
    },
  },
  interests: {
    realistic: {
      name: "Yapmak",
      meaning: "Ellerle, aletlerle, makinelerle, bitkilerle ya da hayvanlarla çalışmak.",
    },
    investigative: {
      name: "Araştırmak",
      meaning: "Şeylerin nasıl çalıştığını bulmak ve problem çözmek.",
    },
    artistic: {
      name: "Tasarlamak",
      meaning: "Çizmek, yazmak, tasarlamak, sahneye çıkmak ya da müzik yapmak.",
    },
    social: {
      name: "Yardım etmek",
      meaning: "Başkalarına öğretmek, onlarla ilgilenmek ve yol göstermek.",
    },
    enterprising: {
      name: "Yönetmek",
      meaning: "Proje başlatmak, insanları ikna etmek ve karar vermek.",
    },
    conventional: {
      name: "Düzenlemek",
      meaning: "Kayıtları, sayıları ve planları düzenli tutmak.",
    },
  },
};
