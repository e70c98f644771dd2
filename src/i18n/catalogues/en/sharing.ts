export const sharing = {
  sharing: {
    unavailable: "Sharing is not available on this phone.",
    refused: "No app took this. Try again, or choose another app.",
    cannotMake: "The file could not be made. The phone may be out of space.",
    copied: "Copied. Paste it into your chat app.",
  },
} as const;
