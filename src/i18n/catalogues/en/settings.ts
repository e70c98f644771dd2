export const settings = {
  settings: {
    announcements: "Announcements",
    announcementsDetail: "Write notices and share them with the crew",
    title: "Settings",
    language: "Language",
    theme: "Theme",
    themes: { light: "Light", dark: "Dark", system: "System" },
    version: "Version {{version}}",
  },
} as const;
