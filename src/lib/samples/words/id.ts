import type { Words } from "./types";

export const id: Words = {
  women: "Siti,Dewi,Putri,Rina,Ayu,Fitri,Wulan,Indah,Ratna,Lina,Yuni,Nadia",
  men: "Budi,Agus,Rizky,Dimas,Eko,Hendra,Fajar,Andi,Bayu,Yusuf,Arif,Teguh",
  families:
    "Wijaya,Siregar,Kusuma,Nasution,Hasibuan,Hidayat,Simanjuntak,Utama,Lubis,Halim,Tanjung,Purnama,Harahap,Mulya,Ginting,Rahman,Sinaga,Candra,Pohan,Surya,Sitompul,Tarigan,Damanik,Manurung",
  fullName: (given, family) => `${given} ${family}`,
  longName: "Raden Ajeng Sekar Ayu Kusumawardhani Notonegoro",
  periods: { morning: "pagi", afternoon: "sore", day: "siang", night: "malam" },
  areas: { dock: "Bongkar muat", packing: "Pengemasan", stock: "Isi stok" },
  shiftLabel: (period, area) => `${area} ${period}`,
  shiftNotes: {
    dock: "Dua truk tiba di jam pertama. Kosongkan area pintu 2.",
    packing: "Kemas pesanan mendesak lebih dulu. Kurir tidak menunggu.",
    stock: "Isi ulang rak di lorong A terlebih dahulu.",
  },
  products: [
    "Teko listrik 1,7 L",
    "Wajan 28 cm",
    "Mug keramik putih",
    "Botol minum stainless",
    "Handuk mandi abu-abu",
    "Sarung bantal katun",
    "Lampu meja LED",
    "Kabel rol 3 m",
    "Kotak penyimpanan 40 L",
    "Gantungan baju, isi 10",
  ],
  suppliers: ["CV Dapur Kenari Asri", "PT Tenun Kali Bening", "UD Griya Telaga Sari"],
  receiptNote: "Satu kardus penyok saat tiba. Periksa isinya sebelum disimpan.",
  zones: ["Lorong A, rak 1–6", "Rak mezanin", "Lorong B, area palet", "Area retur"],
  destinations: ["Toko Jalan Pelabuhan", "Toko Pasar Utara", "Hotel Tepi Sungai", "Pesanan online"],
  notices: {
    Urgent: [
      "Pintu bongkar muat 3 ditutup",
      "Dock leveler macet. Gunakan pintu 1 dan 2 sampai selesai diperbaiki, dan jangan melewati kerucut pembatas.",
    ],
    Reminder: [
      "Pakai rompi di area gudang",
      "Pakai rompi dan sepatu keselamatan setelah garis kuning. Rompi cadangan ada di kantor.",
    ],
    Info: [
      "Pemindai baru sudah datang",
      "Ambil satu di awal shift, lalu isi dayanya kembali sebelum pulang.",
    ],
    General: [
      "Terima kasih atas kerja keras bulan ini",
      "Semua pesanan terkirim tepat waktu. Ada buah dan kopi di ruang istirahat untuk semua shift.",
    ],
  },
};
