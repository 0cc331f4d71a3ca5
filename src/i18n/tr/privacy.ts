import type { privacy as english } from "../en/privacy";

export const privacy: typeof english = {
  title: "Gizlilik",
  whoSees: "Verilerimi kimler görür?",
  exportData: "Verilerimin kopyasını al",
  contacts: "E-posta adresi ve telefon numarası",
  contactsReaders: "Uygulamada başka kimse görmez. Kod ve haber göndermek için kullanılır.",
  visibility: {
    student: [
      {
        record: "Sonuçlar, risk endeksi ve okul raporları",
        readers: "Sen, velilerin, öğretmenlerin ve rehberlik servisi.",
      },
      {
        record: "Görevler ve yazdığın notlar",
        readers: "Sen ve rehberlik servisi.",
      },
      {
        record: "Meslek eşleşmeleri ve kaydettiklerin",
        readers: "Sen ve rehberlik servisi.",
      },
      {
        record: "Görüşme taleplerin",
        readers: "Sen ve rehberlik servisi. Velilerin ve öğretmenlerin görmez.",
      },
      {
        record: "Rehberlik vakaları ve görüşme notları",
        readers:
          "Yalnızca rehberlik servisi. Rehber öğretmen kesinleşmiş bir raporu seninle ya da bir velinle paylaşabilir.",
      },
      {
        record: "Destek planları ve oturma düzeni",
        readers: "Öğretmenlerin ve rehberlik servisi.",
      },
      {
        record: "Bildirimler ve ekran süresi anketleri",
        readers: "Gönderildiği veliler ve rehberlik servisi.",
      },
    ],
    parent: [
      {
        record: "Çocuğunuzun sonuçları, risk endeksi ve okul raporları",
        readers: "Çocuğunuz, velileri, öğretmenleri ve rehberlik servisi.",
      },
      {
        record: "Rehber öğretmenin sizinle paylaştığı raporlar",
        readers: "Paylaşıldığı aile üyeleri ve rehberlik servisi. Öğretmenler görmez.",
      },
      {
        record: "Anket yanıtlarınız",
        readers: "Siz ve rehberlik servisi. Çocuğunuz ve diğer veli görmez.",
      },
      {
        record: "Size gönderilen bildirimler",
        readers:
          "Alıcıları ve rehberlik servisi. Rehberlik servisi ne zaman okuyup onayladığınızı da görür.",
      },
      {
        record: "Görüşme talepleriniz",
        readers: "Siz ve rehberlik servisi.",
      },
    ],
    staff: [
      {
        record: "Adınız ve göreviniz",
        readers: "Okulunuzdaki herkes.",
      },
      {
        record: "Destek planları ve oturma düzenleri",
        readers: "O öğrencinin ya da sınıfın öğretmenleri ve rehberlik servisi.",
      },
      {
        record: "Yönlendirmeler",
        readers: "Gönderen öğretmen ve rehberlik servisi.",
      },
      {
        record: "Yapılacak işler",
        readers: "Atandığı kişi ve rehberlik servisi.",
      },
      {
        record: "Vakalar ve görüşme notları",
        readers: "Yalnızca rehberlik servisi.",
      },
      {
        record: "Açtığınız profiller ve vakalar",
        readers: "Hizmetin işletmecisi, içerik tutmayan bir kayıtta görür.",
      },
    ],
  },
  devices: {
    title: "Giriş yaptığım cihazlar",
    unknown: "Bilinmeyen cihaz",
    since: "Giriş: {{date}}",
    signOutTitle: "{{name}} cihazından çıkış yapılsın mı?",
    signOutText: "Cihaz yeniden bağlandığında çevrimdışı verileri silinir.",
    signedOut: "Cihazdan çıkış yapıldı.",
    advice:
      "Listede yabancı bir cihaz varsa o cihazdan çıkış yapılmalı ve okuldan yeni bir gizlilik kodu istenmelidir.",
  },
  deletion: {
    title: "Hesabımı sil",
    request: "Silme talebi gönder",
    confirmTitle: "Silme talebi gönderilsin mi?",
    confirmText: "Şimdi tüm cihazlardan çıkış yapılacak. Talebi yalnızca okul iptal edebilir.",
    nowTitle: "Hemen",
    nowText: "Tüm cihazlardan çıkış yapılır ve okula haber verilir.",
    pendingTitle: "Talep beklerken",
    pendingText: "Giriş yapılamaz. Vazgeçmek için okula başvurmak yeterlidir.",
    erasedTitle: "{{days}} gün içinde",
    erased: {
      student: "Adın, iletişim bilgilerin ve seninle ilgili tüm kayıtlar kalıcı olarak silinir.",
      parent:
        "Adınız, iletişim bilgileriniz, yanıtlarınız ve çocuklarınızla bağlantınız kalıcı olarak silinir. Çocuklarınızın kayıtları kalır.",
      staff:
        "Adınız ve iletişim bilgileriniz kalıcı olarak silinir. Öğrencilerle ilgili yazdıklarınız “eski personel” adıyla kalır.",
    },
  },
  notice: {
    stored: {
      title: "Waymark neleri tutar?",
      text: "Okulunuz Waymark’a adları, iletişim bilgilerini, sınıfları, test sonuçlarını, devam ve not bilgilerini verir. Uygulamada yazılanlar da saklanır. Bunlar yalnızca öğrencilere rehberlik ve destek için kullanılır.",
    },
    seen: {
      title: "Kimler görür?",
      text: "Öğrenciler kendilerini, veliler kendi çocuklarını, öğretmenler kendi sınıflarını, rehber öğretmenler kendi okullarını görür. Hiçbir veri satılmaz ve başkalarıyla paylaşılmaz. Reklam ve izleyici yoktur; her şey şifreli taşınır.",
    },
    ai: {
      title: "Yapay zekâya ne gider?",
      text: "Bir öğretmen ya da rehber öğretmen öneri istediğinde yapay zekâya yalnızca sayılar ve tek kullanımlık bir anahtar gider. Ad, okul, sınıf, iletişim bilgisi ya da yazılan bir metin asla gitmez. Her öneriye bir insan karar verir.",
    },
    phone: {
      title: "Bu telefonda ne kalır?",
      text: "Uygulamanın yüklediği bilgiler çevrimdışı okunabilsin diye en fazla 7 gün şifreli saklanır. Kaydedilmemiş taslaklar da şifrelidir. Çıkış yapınca ikisi de silinir.",
    },
    log: {
      title: "Neler kaydedilir?",
      text: "Girişler, reddedilen istekler ve personelin bir profili ya da vakayı her açışı. Bu kayıt içerik tutmaz ve {{logDays}} gün saklanır.",
    },
    choices: {
      title: "Seçenekleriniz",
      text: "Ayarlar’dan verilerinizin kopyasını alabilir ya da hesabınızın silinmesini isteyebilirsiniz; okulunuz bunu {{deletionDays}} gün içinde tamamlar. Düzeltme ve sorular için okulunuza başvurun.",
    },
  },
};
