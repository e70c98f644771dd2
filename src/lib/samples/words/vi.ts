import type { Words } from "./types";

export const vi: Words = {
  women:
    "Thị Mai,Thu Hà,Ngọc Lan,Thanh Hương,Thùy Linh,Kim Oanh,Bích Ngọc,Hồng Nhung,Phương Thảo,Mỹ Duyên,Thị Hạnh,Minh Trang",
  men: "Văn Hùng,Minh Đức,Quốc Bảo,Anh Tuấn,Hữu Phước,Thanh Sơn,Văn Nam,Đình Khoa,Quang Huy,Tiến Dũng,Hoàng Long,Công Thành",
  families:
    "Nguyễn,Trần,Lê,Phạm,Hoàng,Huỳnh,Phan,Vũ,Võ,Đặng,Bùi,Đỗ,Hồ,Ngô,Dương,Lý,Đinh,Trịnh,Đoàn,Lâm,Trương,Cao,Lương,Tạ",
  fullName: (given, family) => `${family} ${given}`,
  longName: "Công Tằng Tôn Nữ Hoàng Bảo Ngọc Phương Quỳnh",
  periods: { morning: "sáng", afternoon: "chiều", day: "ngày", night: "đêm" },
  areas: { dock: "Nhận hàng", packing: "Đóng gói", stock: "Châm hàng" },
  shiftLabel: (period, area) => `${area} ca ${period}`,
  shiftNotes: {
    dock: "Đầu ca có hai xe tải đến. Giữ cửa số 2 thông thoáng.",
    packing: "Đóng các đơn gấp trước. Bên vận chuyển không chờ.",
    stock: "Ưu tiên châm hàng cho các kệ ở dãy A.",
  },
  products: [
    "Ấm siêu tốc 1,7 L",
    "Chảo chống dính 28 cm",
    "Cốc sứ trắng",
    "Bình nước inox",
    "Khăn tắm màu xám",
    "Vỏ gối cotton",
    "Đèn bàn LED",
    "Ổ cắm nối dài 3 m",
    "Thùng đựng đồ 40 L",
    "Móc áo, bộ 10 chiếc",
  ],
  suppliers: ["Đồ bếp Sơn Trúc", "Dệt may Bến Lam", "Gia dụng Mây Việt"],
  receiptNote: "Một thùng bị móp khi giao. Kiểm tra bên trong trước khi cất.",
  zones: ["Dãy A, kệ 1–6", "Kệ gác lửng", "Dãy B, khu pallet", "Khu hàng trả về"],
  destinations: [
    "Cửa hàng Bến Cảng",
    "Cửa hàng Trung tâm",
    "Khách sạn Ven Sông",
    "Đơn hàng trực tuyến",
  ],
  notices: {
    Urgent: [
      "Tạm ngưng dùng cửa nhập hàng số 3",
      "Sàn nâng bị kẹt. Dùng cửa số 1 và 2 cho đến khi sửa xong, không đi vào khu vực đặt cọc tiêu.",
    ],
    Reminder: [
      "Nhớ mặc áo phản quang trong kho",
      "Mặc áo phản quang và mang giày bảo hộ khi qua vạch vàng. Văn phòng có áo dự phòng.",
    ],
    Info: ["Đã có máy quét mới", "Nhận máy vào đầu ca và cắm sạc lại trước khi về."],
    General: [
      "Cảm ơn cả đội sau một tháng bận rộn",
      "Mọi đơn hàng đều đi đúng hạn. Phòng nghỉ có trái cây và cà phê cho tất cả các ca.",
    ],
  },
};
