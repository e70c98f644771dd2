import type { Words } from "./types";

export const en: Words = {
  women: "Amara,Chloe,Priya,Hannah,Grace,Leila,Megan,Sofia,Nadia,Erin,Imani,Rosa",
  men: "Daniel,Marcus,Tomasz,Owen,Samir,Callum,Andre,Ethan,Kofi,Liam,Victor,Jamal",
  families:
    "Bennett,Okafor,Reyes,Walsh,Patel,Turner,Nowak,Hughes,Mensah,Foster,Khan,Doyle,Brooks,Silva,Chen,O'Neill,Harper,Adeyemi,Murray,Ellis,Novak,Price,Haddad,Fraser",
  fullName: (given, family) => `${given} ${family}`,
  longName: "Alexandra Catherine Featherstone-Oyelaran",
  periods: { morning: "Morning", afternoon: "Afternoon", day: "Day", night: "Night" },
  areas: { dock: "dock", packing: "packing", stock: "restock" },
  shiftLabel: (period, area) => `${period} ${area}`,
  shiftNotes: {
    dock: "Two trucks due in the first hour. Keep door 2 clear.",
    packing: "Pack the urgent orders first. The carrier will not wait.",
    stock: "Refill the pick faces in aisle A before anything else.",
  },
  products: [
    "Electric kettle, 1.7 L",
    "Frying pan, 28 cm",
    "Ceramic mug, white",
    "Steel water bottle",
    "Bath towel, grey",
    "Cotton pillowcase",
    "LED desk lamp",
    "Extension lead, 3 m",
    "Storage box, 40 L",
    "Coat hangers, pack of 10",
  ],
  suppliers: ["Larkfield Kitchenware", "Millbrook Textiles", "Tarnside Home Supplies"],
  receiptNote: "One carton arrived dented. Check inside before putting it away.",
  zones: ["Aisle A, racks 1–6", "Mezzanine shelves", "Aisle B, bulk pallets", "Returns bay"],
  destinations: ["Harbour Street store", "Northgate store", "Riverside Hotel", "Web orders"],
  notices: {
    Urgent: [
      "Dock door 3 is out of use",
      "The leveller is stuck. Use doors 1 and 2 until it is repaired, and stay outside the cones.",
    ],
    Reminder: [
      "Hi-vis vests on the floor",
      "Wear your vest and safety shoes past the yellow line. Spare vests are in the office.",
    ],
    Info: [
      "New scanners have arrived",
      "Pick one up at the start of your shift, and put it back on charge before you leave.",
    ],
    General: [
      "Thank you for a busy month",
      "Every order left on time. There is fruit and coffee in the break room for all shifts.",
    ],
  },
};
