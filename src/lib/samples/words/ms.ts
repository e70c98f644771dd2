import type { Words } from "./types";

export const ms: Words = {
  women: "Aisyah,Nurul,Farah,Siti Hajar,Aina,Zarina,Liyana,Hidayah,Syafiqah,Rohana,Amira,Suraya",
  men: "Hafiz,Amirul,Faizal,Azman,Syafiq,Khairul,Danial,Rizal,Haziq,Firdaus,Zulkifli,Irfan",
  families:
    "Ahmad,Ismail,Hassan,Osman,Yusof,Ibrahim,Razak,Salleh,Hamid,Omar,Zainal,Kassim,Musa,Idris,Rahim,Daud,Jaafar,Bakar,Sulaiman,Latif,Harun,Mansor,Ramli,Aziz",
  fullName: (given, father, isWoman) => `${given} ${isWoman ? "binti" : "bin"} ${father}`,
  longName: "Sharifah Nur Adriana Balqis binti Syed Abdul Rahman",
  periods: { morning: "pagi", afternoon: "petang", day: "siang", night: "malam" },
  areas: { dock: "Penerimaan", packing: "Pembungkusan", stock: "Tambah stok" },
  shiftLabel: (period, area) => `${area} ${period}`,
  shiftNotes: {
    dock: "Dua lori tiba pada jam pertama. Pastikan pintu 2 tidak terhalang.",
    packing: "Dahulukan pesanan segera. Kurier tidak akan menunggu.",
    stock: "Tambah stok di rak lorong A terlebih dahulu.",
  },
  products: [
    "Cerek elektrik 1.7 L",
    "Kuali leper 28 cm",
    "Cawan seramik putih",
    "Botol air keluli",
    "Tuala mandi kelabu",
    "Sarung bantal kapas",
    "Lampu meja LED",
    "Wayar penyambung 3 m",
    "Kotak simpanan 40 L",
    "Penyangkut baju, pek 10",
  ],
  suppliers: ["Dapur Seri Merbuk Sdn Bhd", "Tekstil Sungai Kemboja", "Pembekal Tasik Cempaka"],
  receiptNote: "Satu kotak kemik semasa tiba. Periksa isinya sebelum disimpan.",
  zones: ["Lorong A, rak 1–6", "Rak mezanin", "Lorong B, kawasan palet", "Ruang pemulangan"],
  destinations: [
    "Kedai Jalan Pelabuhan",
    "Kedai Pekan Utara",
    "Hotel Tebing Sungai",
    "Pesanan dalam talian",
  ],
  notices: {
    Urgent: [
      "Pintu punggah 3 ditutup",
      "Pelantar punggah tersangkut. Gunakan pintu 1 dan 2 sehingga siap dibaiki, dan jangan melepasi kon.",
    ],
    Reminder: [
      "Pakai vest keselamatan di gudang",
      "Pakai vest dan kasut keselamatan selepas garisan kuning. Vest tambahan ada di pejabat.",
    ],
    Info: [
      "Pengimbas baharu sudah tiba",
      "Ambil satu pada awal syif dan cas semula sebelum pulang.",
    ],
    General: [
      "Terima kasih atas usaha bulan ini",
      "Semua pesanan dihantar tepat pada masanya. Buah dan kopi disediakan di bilik rehat untuk semua syif.",
    ],
  },
};
