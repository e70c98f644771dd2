// A browser has its own pointer and keyboard handling, so neither library is loaded.
export { Fragment as PhoneProviders } from "react";
