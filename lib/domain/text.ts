export interface MeasurementText {
  /** For display: "9 mph". */
  text: string;
  /** For a screen reader: "9 miles per hour". */
  spokenText: string;
}

type OptionalText = string | false | undefined;

/** Joins the present parts for display: "Vehicle ramp · New Smyrna Beach". */
export function joinDisplayParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the present parts for an accessibility label, with a pause between them. */
export function joinLabelParts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns "1 ramp" or "27 ramps". `noun` must have a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
