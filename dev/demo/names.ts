const splitWords = (text: string) => text.trim().split(/\s+/);

export const STUDENT_NAMES = splitWords(`
  Ada Ahmet Alara Amina Arda Aylin Baran Berk Bora Can Cem Ceren Çağla Deniz Duru Ece Efe Ela Emre
  Eren Eylül Gökçe Hana İpek İsmail Jonas Kerem Lara Leo Leyla Luca Maya Melis Mert Naz Nil Omar
  Onur Öykü Pelin Rana Sam Sara Selin Sofia Şule Tuna Yara Yiğit Yusuf Zehra Zeynep`);

export const ADULT_NAMES = splitWords(`
  Ali Anna Banu Burak Canan David Derya Esra Fatma Gül Hakan Helen Kemal Laura Levent Maria Mehmet
  Nadia Orhan Özlem Paul Serkan Sibel Tolga`);

export const FAMILY_NAMES = splitWords(`
  Acar Akın Arslan Aslan Ateş Bulut Costa Çetin Demir Doğan Erdem Erol Fischer Güler Güneş Haddad
  Ivanova Kaplan Kaya Keskin Khan Kılıç Koç Korkmaz Kurt Meyer Okafor Özdemir Öztürk Polat Rossi
  Silva Şimşek Taş Tekin Toprak Uçar Ünal Yalçın Yıldız`);
