/** Whether a reading is high enough to suggest medical advice. The app never grades a reading. */
export function callsForAdvice(systolic: number | null, diastolic: number | null): boolean {
  return (systolic ?? 0) >= 180 || (diastolic ?? 0) >= 120;
}
