import type { Href } from "expo-router";

export const RECEIPTS_PAGE = "/operations?segment=receiving";
export const CHECKS_PAGE = "/operations?segment=inventory";
export const PACKING_PAGE = "/operations?segment=packing";

export const receiptPage = (id: string): Href => `/receipt/${id}`;
export const checkPage = (id: string): Href => `/check/${id}`;
export const packingPage = (id: string): Href => `/packing/${id}`;
