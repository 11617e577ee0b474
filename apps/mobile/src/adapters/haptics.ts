export interface HapticsAdapter {
  /** Confirms that a record was saved. */
  playConfirmation(): void;
  playWarning(): void;
}
