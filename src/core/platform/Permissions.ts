export type PermissionKind = 'camera' | 'microphone' | 'location';

/** 'restricted' means that the user cannot grant it: Screen Time, MDM or missing hardware. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'restricted';

export interface Permissions {
  getStatus(kind: PermissionKind): Promise<PermissionStatus>;
  /** Prompts when the status is 'undetermined', and otherwise returns the status. */
  requestPermission(kind: PermissionKind): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
