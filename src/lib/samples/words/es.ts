import type { Words } from "./types";

export const es: Words = {
  women: "Lucía,Carmen,Valeria,Marta,Daniela,Rocío,Paula,Ximena,Elena,Nuria,Camila,Pilar",
  men: "Javier,Mateo,Andrés,Sergio,Diego,Raúl,Óscar,Iván,Miguel,Héctor,Pablo,Tomás",
  families:
    "García Ruiz,Molina Vega,Torres Gil,Navarro Paz,Romero Sanz,Ortega Luna,Castro León,Vargas Soto,Ramos Peña,Herrera Cruz,Medina Ríos,Flores Cano,Muñoz Rey,Serrano Mora,Rojas Vidal,Iglesias Pardo,Delgado Nieto,Campos Lara,Fuentes Bravo,Reyes Marín,Ibáñez Roca,Aguilar Mesa,Prieto Salas,Núñez Arias",
  fullName: (given, family) => `${given} ${family}`,
  longName: "María de los Ángeles Fernández de Córdoba Villanueva",
  periods: { morning: "mañana", afternoon: "tarde", day: "día", night: "noche" },
  areas: { dock: "Muelle", packing: "Embalaje", stock: "Reposición" },
  shiftLabel: (period, area) => `${area} de ${period}`,
  shiftNotes: {
    dock: "Llegan dos camiones a primera hora. Dejar libre la puerta 2.",
    packing: "Primero, los pedidos urgentes. El transportista no espera.",
    stock: "Reponer los huecos del pasillo A antes que nada.",
  },
  products: [
    "Hervidor eléctrico 1,7 L",
    "Sartén 28 cm",
    "Taza de cerámica blanca",
    "Botella de acero",
    "Toalla de baño gris",
    "Funda de almohada de algodón",
    "Lámpara de escritorio LED",
    "Alargador 3 m",
    "Caja organizadora 40 L",
    "Perchas, paquete de 10",
  ],
  suppliers: ["Menaje Valdeolmar", "Textiles Río Almendral", "Suministros Peñaclara"],
  receiptNote: "Una caja llegó abollada. Revisar el contenido antes de ubicarla.",
  zones: [
    "Pasillo A, estanterías 1–6",
    "Estantes de la entreplanta",
    "Pasillo B, palés",
    "Zona de devoluciones",
  ],
  destinations: ["Tienda del Puerto", "Tienda Centro", "Hotel La Ribera", "Pedidos web"],
  notices: {
    Urgent: [
      "Puerta 3 del muelle fuera de servicio",
      "La rampa está atascada. Usa las puertas 1 y 2 hasta que la reparen y no pases de los conos.",
    ],
    Reminder: [
      "Chaleco obligatorio en el almacén",
      "Lleva chaleco y calzado de seguridad al cruzar la línea amarilla. Hay chalecos de repuesto en la oficina.",
    ],
    Info: [
      "Ya están aquí los nuevos escáneres",
      "Toma uno al empezar el turno y déjalo cargando antes de irte.",
    ],
    General: [
      "Gracias por un mes intenso",
      "Todos los pedidos salieron a tiempo. Hay fruta y café en la sala de descanso para todos los turnos.",
    ],
  },
};
