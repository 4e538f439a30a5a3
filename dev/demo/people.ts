import type { UserContext } from "@rotapin/backend/context";
import type { Team } from "@rotapin/core/schemas/teams";

interface DemoPerson {
  displayName: string;
  contact: string;
  roleLabel: string;
  /** Seven entries that repeat weekly; the first is today's. "-" is a day off. */
  shiftPattern: string;
}

export const DEMO_PEOPLE = {
  maya: {
    displayName: "Maya Okoro",
    contact: "maya@larkfield.example",
    roleLabel: "Floor",
    shiftPattern: "- 07:00-15:00 - 13:00-21:00 07:00-15:00 09:00-15:00 -",
  },
  theo: {
    displayName: "Theo Brask",
    contact: "theo@larkfield.example",
    roleLabel: "Kitchen",
    shiftPattern: "11:00-19:00 11:00-19:00 - 13:00-19:00 11:00-19:00 - 10:00-16:00",
  },
  priya: {
    displayName: "Priya Nandal",
    contact: "priya@larkfield.example",
    roleLabel: "Barista",
    shiftPattern: "- 09:00-15:00 07:00-13:00 - 09:00-15:00 - 08:00-14:00",
  },
  jonas: {
    displayName: "Jonas Welde",
    contact: "+447700900142",
    roleLabel: "Bar",
    shiftPattern: "16:00-23:00 14:00-22:00 17:30-23:00 - - 16:00-23:30 -",
  },
  sana: {
    displayName: "Sana Karim",
    contact: "sana@larkfield.example",
    roleLabel: "Floor",
    shiftPattern: "- 17:00-23:00 12:00-20:00 - 15:00-23:00 15:00-23:00 -",
  },
  luca: {
    displayName: "Luca Ferrand",
    contact: "luca@larkfield.example",
    roleLabel: "Bakery",
    shiftPattern: "22:00-06:00 22:00-06:00 - - 22:00-06:00 22:00-06:00 -",
  },
  ines: {
    displayName: "Ines Duarte",
    contact: "ines@larkfield.example",
    roleLabel: "Barista",
    shiftPattern: "07:00-13:00 - - 07:00-15:00 - 08:00-16:00 12:00-18:00",
  },
  noah: {
    displayName: "Noah Adeyemi",
    contact: "noah@larkfield.example",
    roleLabel: "Kitchen",
    shiftPattern: "- - 11:00-19:00 07:00-13:00 - 11:00-19:00 14:00-21:00",
  },
} satisfies Record<string, DemoPerson>;

export type DemoPersonKey = keyof typeof DEMO_PEOPLE;

export interface DemoTeam {
  team: Team;
  userIds: Record<DemoPersonKey, string>;
  /** A context in which `person` acts `ageMs` milliseconds ago. */
  actAs(person: DemoPersonKey, ageMs?: number): UserContext;
}
