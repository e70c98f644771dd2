// A form error carries only a string, so a catalogue key and its number travel in one.

export function problem(key: string, limit?: number): string {
  return limit === undefined ? key : `${key}|${limit}`;
}

export function readProblem(message: string): { key: string; limit?: number } {
  const [key = "", limit] = message.split("|");
  return limit === undefined ? { key } : { key, limit: Number(limit) };
}
