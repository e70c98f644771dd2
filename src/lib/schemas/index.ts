// The only door to zod, opened with import(). A second one would make Metro load zod at start-up.
export { zodResolver } from "@hookform/resolvers/zod";
export * from "./crewForms";
export * from "./operationForms";
export { moment as momentSchema, recordSchemas, settings as settingsSchema } from "./records";
