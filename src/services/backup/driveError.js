/**
 * How a CloudDrive fails. `kind` is "network", "auth" (the user must connect again), or "expired"
 * (the grant ended with the app, as it always does on iOS).
 */
export class DriveError extends Error {
  constructor(kind, message) {
    super(message);
    this.name = 'DriveError';
    this.kind = kind;
  }
}
