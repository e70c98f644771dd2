import type { Role, Staff } from "@/lib/records/model";
import { groupInto } from "@/lib/records/table";
import { phoneDigits } from "./phone";

export function nameKey(name: string): string {
  return name.normalize("NFKC").toLowerCase().replace(/\s+/g, " ");
}

function allDiffer(texts: readonly string[]): boolean {
  return new Set(texts).size === texts.length;
}

function hintsFor(namesakes: readonly Staff[], roleName: (role: Role) => string): string[] {
  const roles = namesakes.map(person => roleName(person.role));
  if (allDiffer(roles)) return roles;
  const endings = namesakes.map(person =>
    person.phone ? `…${phoneDigits(person.phone).slice(-4)}` : roleName(person.role)
  );
  return allDiffer(endings) ? endings : endings.map((hint, place) => `${hint} ${place + 1}`);
}

/** Names people so that namesakes differ: by role, else by the end of their phone, else by number. */
export function createNamer(
  staff: readonly Staff[],
  roleName: (role: Role) => string
): (person: Staff) => string {
  const hints = new Map<string, string | undefined>();
  // A sample never makes a real person look like a namesake.
  const groups = groupInto(staff, person => `${person.isSample} ${nameKey(person.name)}`);
  for (const namesakes of groups.values()) {
    if (namesakes.length < 2) continue;
    // By age and id, not list order, so that a number stays with its person after an undo.
    namesakes.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
    const texts = hintsFor(namesakes, roleName);
    namesakes.forEach((person, place) => hints.set(person.id, texts[place]));
  }
  return person =>
    hints.has(person.id) ? `${person.name} (${hints.get(person.id)})` : person.name;
}
