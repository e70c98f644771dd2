// The only door to fflate, opened with import(). Take just types from the files behind it.
export { readBackup } from "./read";
export { planRestore } from "./restorePlan";
export { writeBackup } from "./write";
