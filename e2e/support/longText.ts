import { MARIA } from "./people";

/** The maximum of 120 characters. */
export const LONG_TITLE =
  "Second amended offer with financing and inspection addenda, Unit 1204, 48 Alder Lane, Fairhaven, including parking bay 7";

export const LONG_NAMED_BUYER = {
  ...MARIA,
  name: "María de los Ángeles Fernández-Villanueva Santos",
  email: "maria.de.los.angeles.fernandez.villanueva@family-mailbox.example",
};
