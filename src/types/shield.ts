/** `checking` lasts from launch until the system has reported the real status. */
export type ShieldAuthorization = "checking" | "notDetermined" | "denied" | "approved";

/** The selection itself stays in the App Group; JavaScript receives only these counts. */
export interface ShieldSelection {
  applicationCount: number;
  categoryCount: number;
  webDomainCount: number;
}

export interface ShieldStatus {
  authorization: ShieldAuthorization;
  selection: ShieldSelection;
}
