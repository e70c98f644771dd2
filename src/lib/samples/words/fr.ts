import type { Words } from "./types";

export const fr: Words = {
  women: "Camille,Inès,Manon,Aïcha,Léa,Sandrine,Émilie,Fatou,Chloé,Nadia,Céline,Océane",
  men: "Julien,Karim,Thomas,Mathieu,Moussa,Hugo,Sébastien,Yanis,Nicolas,Loïc,Antoine,Mehdi",
  families:
    "Moreau,Benali,Lefèvre,Girard,Diallo,Rousseau,Fontaine,Da Silva,Mercier,Le Gall,Perrin,Traoré,Chevalier,Gauthier,Marchand,Haddad,Roux,Barbier,Renaud,Colin,Lemoine,Faure,Nguyen,Aubert",
  fullName: (given, family) => `${given} ${family}`,
  longName: "Marie-Charlotte Delacroix-Beaumont de Villeneuve",
  periods: { morning: "matin", afternoon: "après-midi", day: "jour", night: "nuit" },
  areas: { dock: "Quai", packing: "Emballage", stock: "Réassort" },
  shiftLabel: (period, area) => `${area} ${period}`,
  shiftNotes: {
    dock: "Deux camions attendus dès la première heure. Laisser la porte 2 dégagée.",
    packing: "Emballer d’abord les commandes urgentes. Le transporteur n’attendra pas.",
    stock: "Réapprovisionner le picking de l’allée A en priorité.",
  },
  products: [
    "Bouilloire électrique 1,7 L",
    "Poêle 28 cm",
    "Mug en céramique blanc",
    "Gourde en inox",
    "Drap de bain gris",
    "Taie d’oreiller en coton",
    "Lampe de bureau LED",
    "Rallonge 3 m",
    "Bac de rangement 40 L",
    "Cintres, lot de 10",
  ],
  suppliers: ["Ustensiles Valbrenne", "Tissages de l’Aubelle", "Maison Clairsaule"],
  receiptNote: "Un carton est arrivé enfoncé. Vérifier le contenu avant de le ranger.",
  zones: [
    "Allée A, racks 1 à 6",
    "Étagères de la mezzanine",
    "Allée B, palettes",
    "Zone des retours",
  ],
  destinations: ["Magasin du Port", "Magasin Centre-ville", "Hôtel des Berges", "Commandes web"],
  notices: {
    Urgent: [
      "Porte de quai 3 hors service",
      "Le niveleur est bloqué. Utilisez les portes 1 et 2 jusqu’à la réparation et restez derrière les cônes.",
    ],
    Reminder: [
      "Gilet obligatoire dans l’entrepôt",
      "Portez votre gilet et vos chaussures de sécurité au-delà de la ligne jaune. Des gilets sont disponibles au bureau.",
    ],
    Info: [
      "Les nouveaux scanners sont arrivés",
      "Prenez-en un en début de poste et remettez-le en charge avant de partir.",
    ],
    General: [
      "Merci pour ce mois bien chargé",
      "Toutes les commandes sont parties à l’heure. Fruits et café attendent toutes les équipes en salle de pause.",
    ],
  },
};
