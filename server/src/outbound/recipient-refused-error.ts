/** The mail server or SMS gateway is working, and refuses this one address or number. */
export class RecipientRefusedError extends Error {
  override name = "RecipientRefusedError";
}
