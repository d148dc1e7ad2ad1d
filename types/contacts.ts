/** A number that this device can name and text: saved in its contacts, or typed in the picker. */
export interface KnownContact {
  /** Empty for a typed number and for a contact without a name. */
  name: string;
  phoneE164: string;
  phoneHash: string;
}
