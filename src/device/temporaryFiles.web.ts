export async function discardTemporary(uri: string): Promise<void> {
  URL.revokeObjectURL(uri);
}
