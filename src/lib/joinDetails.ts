/** Joins the non-empty `parts` of a subtitle: "Northern Lanes · 3:48". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
